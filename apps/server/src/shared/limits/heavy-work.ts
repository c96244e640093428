import { Room } from './room';
import { Turns } from './turns';

/** A phone gives up after 15 seconds without progress, and must hear that the server is busy before then. */
const PHONE_PATIENCE_MS = 10_000;

/**
 * How much of each kind one process does at once. Node has four threads for hashing, files and compression.
 * Passwords take two at most, so a photo, `/health` or one of the app's files always finds one free.
 */
export const HEAVY_WORK = {
  passwords: new Turns({ atOnce: 2, eachWaiting: 1_000, patienceMs: 60_000 }),
  pictures: new Turns({ atOnce: 1, eachWaiting: 100, patienceMs: PHONE_PATIENCE_MS }),
  /** The largest pictures and the large PDFs can each take half a gigabyte, so they never run together. */
  largest: new Room({ atOnce: 1, eachWaiting: 100, patienceMs: PHONE_PATIENCE_MS }),
  /** An upload is on disk, from its first byte until it has been answered. */
  uploads: new Turns({ atOnce: 200, eachAtOnce: 8, eachWaiting: 100, patienceMs: PHONE_PATIENCE_MS }),
  /** A full-size photo is in memory until its reader has all of it. */
  downloads: new Turns({ atOnce: 32, eachAtOnce: 4, eachWaiting: 600, patienceMs: 60_000 })
};
