import { breaches } from '../../../../domain/test/random';
import {
  clearedBetween,
  differing,
  isEntryUnder,
  isVerdict,
  opensCommissioningFor,
  pictureOf,
  troubledBeside
} from '../reading';

/** A gate clears only for a sound oven, and on exactly what its author was shown. */
export class GateCheck {
  constructor(private findings) {}

  arrived({ deeds: [deed], before, after }) {
    for (const [unitId, file] of Object.entries(after)) {
      const old = before[unitId];
      if (old === file) continue;
      for (const task of clearedBetween(old, file)) {
        this.findings.count(`${task.stage} cleared`);
        const holds = old.unit.holds.filter(({ by, news }) => !opensCommissioningFor(deed, by.id, news));
        for (const breach of breaches({ ...file.unit, holds }, task))
          this.findings.fault('gate', `${task.id} cleared its gate although ${breach}`, deed);
        for (const { stage } of troubledBeside(file, task.stage))
          this.findings.fault('sideways', `${task.id} cleared its gate beside trouble in ${stage}`, deed);
        if (task.stage === deed.stage) this.checkSeen(deed, old, old.tasks[task.stage]);
      }
      const payment = file.tasks.accounting;
      if (payment?.status === 'approved' && old.tasks.accounting.status !== 'approved') {
        this.findings.count('payment verified');
        this.checkSeen(deed, old, old.tasks.accounting);
      }
    }
  }

  /** A signature stands for the answers alone. A photo or an outcome that a restore took away hides nothing. */
  private checkSeen(deed, file, task) {
    const picture = pictureOf(file, task, deed.person);
    const isAnswer = (name) => task.items.some(({ key }) => key === name);
    const covered = (name) => isAnswer(name) || (deed.kind !== 'handover' && picture[name]);
    for (const name of differing(deed.picture, picture).filter(covered))
      this.findings.fault('unseen verdict', `${name} was not as shown for`, deed);
  }

  /** @param unsaved the author's entries that were half typed or not applied when they did this. */
  done(deed, unsaved) {
    if (!isVerdict(deed) || deed.state !== 'saved') return;
    for (const entry of unsaved.filter((other) => isEntryUnder(deed, other)))
      this.findings.fault('own input', `a verdict was taken without ${entry.tag}`, deed);
  }
}
