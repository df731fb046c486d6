/** SVG path data for a signature. Drawn with round caps, a stroke of one point shows as a dot. */
export const signaturePath = (strokes: readonly (readonly number[])[]): string =>
  strokes.map((stroke) => `M${stroke.join(' ')}l0 0`).join('');
