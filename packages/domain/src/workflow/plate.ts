import { wrongSerialOf } from '../damage';
import type { Task } from '../model';
import type { Obstacle } from '../refusal';

/** The last scan of the data plate was of another oven, so all that the task records may be about that one. */
export function wrongPlate({ serial, scannedSerial }: Pick<Task, 'serial' | 'scannedSerial'>): Obstacle[] {
  const scanned = wrongSerialOf(serial, scannedSerial);
  return scanned ? [{ code: 'wrong_oven', params: { scanned, serial } }] : [];
}
