/** The bounds that only the ERP meets. docs/erp.md states them. */
export const erpLimits = {
  recordsPerPush: 1000,
  pushBytes: 16 * 1024 * 1024,
  elevatorsPerTask: 200,
  itemsPerTemplate: 300,
  optionsPerItem: 100,
  labelChars: 1000,
  addressChars: 1000,
  /** With its elevator's id, a code of any script must fit one entry of a PostgreSQL index. */
  qrCodeChars: 400,
  htmlChars: 200_000,
  htmlTags: 5000,
  htmlDepth: 100,
  eventsPerPage: 1000,
} as const;
