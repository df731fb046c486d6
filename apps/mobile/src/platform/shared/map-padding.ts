/** Left free around the sites that a map is fitted to. The screen's buttons lie along the bottom. */
export const mapPadding = { top: 64, right: 48, bottom: 112, left: 48 } as const;
