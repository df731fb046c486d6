/** Every bound that phone and gateway must agree on. */
export const limits = {
  geofenceM: 150,
  accuracyM: 100,
  positionWaitMs: 10_000,
  clockSkewS: 5 * 60,
  sessionIdleMs: 12 * 60 * 60 * 1000,
  acknowledgeWithinMs: 5 * 60 * 1000,
  plausibleMsPerElevator: 5 * 60 * 1000,

  mediaPerTask: 20,
  photosPerFinding: 3,
  photoEdgePx: 1600,
  photoBytes: 20_000_000,
  videoS: 60,
  videoToleranceS: 1,
  videoBytes: 1_000_000_000,

  entriesPerBatch: 200,
  /** Of each of visits, scans, findings, parts and the like, so that no task file grows without end. */
  recordsPerTask: 2000,
  pastVisits: 5,

  idChars: 200,
  nameChars: 300,
  noteChars: 10_000,
  /** The most that a QR code can hold. */
  scannedCodeChars: 7089,
  signaturePoints: 3000,
  passwordMinChars: 10,
  passwordMaxChars: 200,
} as const;

/** Signatures are drawn in this box, whatever the size of the screen. */
export const signatureBox = { width: 600, height: 300 } as const;
