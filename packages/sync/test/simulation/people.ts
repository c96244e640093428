import { chooseTask, isTyped, plan } from './plans';

/** What people do with their phones. Each thing goes into the diary as it is done or shown. */
export class People {
  constructor(private factory) {}

  /** A few things in a row on one unit. The last may be typing that is left unfinished. */
  async work(person) {
    const { random, diary, files, newId, restores } = this.factory;
    const unitIds = Object.keys(files);
    const held = person.role === 'admin' && unitIds.find((id) => files[id].unit.holds.length);
    const unitId = held || (random.chance(40) ? unitIds[0] : random.pick(unitIds));
    for (let burst = 1 + random.below(5); burst > 0 && !person.handset.dead; burst--) {
      if (person.typing && random.chance(35)) await this.finishTyping(person);
      const file = await person.app.open(unitId);
      const task = chooseTask(random, file);
      if (!task) return;
      const tag = newId();
      const planned = plan(this.factory, person.app.status.profile, file, task, tag);
      if (!planned) return;
      if (planned.field === 'dealerId' && restores) continue;
      if (person.typing && isTyped(planned)) {
        await this.finishTyping(person);
        continue;
      }
      for (const item of task.items) diary.show(person, item);
      const deed = diary.begin(person, file, { ...planned, tag });
      await (burst === 1 && isTyped(deed) && random.chance(50) ? this.type(deed) : this.save(deed));
      if (deed.state === 'declined') return this.attendToSetbacks(person);
    }
  }

  private async save(deed) {
    const { diary, auditor } = this.factory;
    const { person } = deed;
    const unsaved = [...this.notApplied(person), ...(person.typing?.state === 'typed' ? [person.typing] : [])];
    if (deed.kind === 'photo') person.handset.files.add(deed.tag);
    diary.date(deed, person.handset.now());
    auditor.refusals.offered(deed, deed.file);
    try {
      deed.state = (await person.app.save(deed)) ? 'saved' : 'declined';
    } finally {
      auditor.done(deed, unsaved);
    }
  }

  private async type(deed) {
    const { random } = this.factory;
    if (deed.kind === 'answer' && random.chance(15)) Object.assign(deed, { typed: '2x', value: '2x', invalid: true });
    if (deed.cell && deed.value === deed.saw) return;
    deed.person.typing = deed;
    await deed.person.app.type(deed);
    deed.state = 'typed';
  }

  /** The person leaves the field, and clears it if the app does not take the text. */
  async finishTyping(person) {
    const { app, typing } = person;
    await app.open(typing.unitId);
    if (typing.state === 'typed' && !app.isTyping(typing))
      this.factory.auditor.findings.fault('lost', 'typing has gone from the app', typing);
    if (!(await app.saveTyping(typing))) {
      typing.state = 'declined';
      await app.discardTyping(typing);
    }
    // The app keeps text whose task is not on show, and a restart brings back text that it died before removing.
    if (!person.handset.dead && !app.isTyping(typing)) person.typing = null;
  }

  /** Runs whenever a person's app changes what it shows. */
  look(person) {
    const { diary, auditor, files } = this.factory;
    const { app, typing } = person;
    const rows = app.notApplied();
    const made = typing ? [...app.waiting(), ...rows].filter(({ doneAt }) => !diary.find(doneAt)) : [];
    const deeds = made.map(({ doneAt }) => diary.typingSaved(typing, doneAt));
    for (const deed of deeds) auditor.refusals.offered(deed, app.screen(deed.unitId));
    if (made.some((edit) => rows.includes(edit))) auditor.findings.count('typing overtaken');
    const aside = rows.map(({ doneAt, afterRestore }) => ({ deed: diary.find(doneAt), afterRestore }));
    auditor.refusals.looked(person, aside, files);
    for (const deed of deeds) auditor.done(deed, []);
  }

  notApplied = ({ app }) => app.notApplied().map(({ doneAt }) => this.factory.diary.find(doneAt));

  /** Those who switched user only send. The person at the screen mostly pulls too. */
  async sync(handset) {
    const [user, ...earlier] = handset.people;
    for (const person of earlier) await this.round(person, false);
    await this.round(user, this.factory.random.chance(80));
  }

  async round(person, pulls) {
    const { office, auditor } = this.factory;
    const { app, handset } = person;
    await (pulls ? app.sync() : app.send());
    if (handset.dead) return;
    const { profile, signedOut, trouble } = app.status;
    person.profile = profile;
    if (pulls && !signedOut && !trouble) auditor.badNews.completedRound(person);
    if (!signedOut || !pulls) return;
    await office.signIn(person);
    await handset.openApp(person);
  }

  /** The person goes through some of what was not applied. */
  async attendToSetbacks(person) {
    const { random } = this.factory;
    for (let turns = 1 + random.below(4); turns > 0; turns--) {
      const rows = person.app.notApplied();
      if (!rows.length) return;
      const row = random.pick(rows);
      if (row.state === 'clash' || row.state === 'review') await this.decide(person, row);
      else if (random.chance(row.state === 'ready' ? 90 : 25)) await person.app.retry(row);
      else
        await this.dismiss(
          person,
          rows.filter(({ state, group }) => state === row.state && group === row.group)
        );
    }
  }

  private async decide(person, row) {
    const { random, diary, auditor } = this.factory;
    const { app } = person;
    const deed = diary.find(row.doneAt);
    const reapplies = random.chance(65);
    auditor.findings.count(`${row.state} ${reapplies ? 'reapplied' : 'dismissed'}`);
    if (!reapplies) return this.dismiss(person, [row]);

    const changes = app.changesOn(row);
    diary.note(person.id, 'reapplies', deed.tag, 'over', changes);
    if (row.state === 'clash') for (const item of app.itemsOn(row)) diary.show(person, item);
    diary.decidedAgain(deed, changes);
    await app.reapply(row);
  }

  private async dismiss(person, rows) {
    const { diary } = this.factory;
    const deeds = rows.map(({ doneAt }) => diary.find(doneAt));
    for (const deed of deeds) {
      deed.dismissed = true;
      diary.note(person.id, 'dismisses', deed.tag);
    }
    if (!(await person.app.dismiss(rows))) for (const deed of deeds) deed.dismissed = false;
  }

  async setAside(person, waiting) {
    const { diary, auditor } = this.factory;
    const { refusals } = auditor;
    diary.note(person.id, 'sets aside', diary.find(waiting.doneAt).tag);
    refusals.byHand = true;
    await person.app.setAside(waiting).finally(() => (refusals.byHand = false));
  }
}
