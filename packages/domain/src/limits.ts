/** Every stated limit. Text limits count characters. */
export const LIMITS = {
  jsonBytes: 1024 * 1024,
  /** Every text, number, list and object in a request counts as one. A long template must fit beside its `was`. */
  jsonValues: 40_000,
  jsonDepth: 16,
  fileBytes: 15 * 1024 * 1024,
  filePixels: 64_000_000,
  /** For a progressive CMYK JPEG, or an interlaced 16-bit PNG with transparency. */
  heavyFilePixels: 48_000_000,
  code: 64,
  line: 200,
  paragraph: 2_000,
  notes: 10_000,
  digits: 24,
  /** Room for an oven in the currencies with the smallest units. */
  amount: 100_000_000_000,
  passwordMin: 8,
  pinTries: 5,
  passwordBytes: 72,
  templateItems: 500,
  itemOptions: 20,
  itemPoints: 24,
  timerSeconds: 7 * 24 * 3600,
  answersPerEdit: 500,
  commentsPerItem: 50,
  badNewsReports: 200,
  photosPerTask: 600,
  photosPerReport: 50,
  findings: 50,
  recipeSteps: 100,
  importRows: 2_000,
  importColumns: 200,
  /** An .xlsx once it is unpacked. */
  workbookBytes: 20 * 1024 * 1024,
  labels: 200,
  ovensInLoadPdf: 200,
  testsInPdfLog: 2_000,
  /** How long the app waits for a file's first byte. A PDF is sent only once it is whole. */
  fileSeconds: 300,
  pageDefault: 50,
  pageMax: 200,
  receiptKeys: 1_000,
  inviteDays: 7,
  /** How long a phone keeps finished work. */
  recentDays: 30,
  /** How many of the ovens that its person opened a phone keeps, however old they are. */
  visitedUnits: 200,
  /** How many of its person's newest notifications a phone keeps. */
  inbox: 200,
  /** How long a phone keeps what it sent, to offer it again after a restore. */
  resendDays: 7,
  requestSeconds: 15
} as const;
