import { inWords } from '../diary';

/** The promises that a run broke, and how often it met the situations that put them to the test. */
export class Findings {
  faults = [];
  tally = {};

  constructor(private diary) {}

  fault(check, what, deed?) {
    this.diary.note('FAULT', check, what, deed);
    this.faults.push({ check, message: inWords([what, deed]) });
  }

  count(situation) {
    this.tally[situation] = (this.tally[situation] ?? 0) + 1;
  }
}
