import { inWords } from './diary';
import { Factory } from './factory';
import { Misfortunes } from './misfortunes';
import { People } from './people';

const isStorageFailure = (error) => ['storage', 'full'].includes(error.message) || error.body?.code === 'storage_full';

class Simulation {
  private factory;
  private people;
  private misfortunes;
  private interrupting = false;

  constructor(seed, world) {
    this.factory = new Factory(seed, world, this.meanwhile, (person) => this.people.look(person));
    this.people = new People(this.factory);
    this.misfortunes = new Misfortunes(this.factory, this.people);
  }

  /** While a reply is on its way, its phone's user works on, or another phone works and syncs. */
  private meanwhile = async ({ handset: waiting }) => {
    const { random, handsets } = this.factory;
    if (this.interrupting) return;
    this.interrupting = true;
    const handset = random.chance(50) ? waiting : random.pick(handsets);
    await this.despiteStorage(async () => {
      if (!handset.dead) await this.people.work(handset.user);
      if (!handset.dead && handset !== waiting) await this.people.sync(handset);
    }).catch((error) => this.factory.auditor.findings.fault('crash', error.stack));
    this.interrupting = false;
  };

  private despiteStorage = (action) =>
    action().catch((error) => {
      if (!isStorageFailure(error)) throw error;
      this.factory.diary.note('the storage failed');
    });

  private async step(handset) {
    const { people } = this;
    const { random, network, diary } = this.factory;
    const roll = random.below(100);
    if (handset.dead) {
      diary.note(handset.user.id, 'restarts the app');
      await handset.restart();
    }
    if (roll < 44) {
      if (random.chance(30)) await people.sync(handset);
      await people.work(handset.user);
      if (random.chance(40)) await people.sync(handset);
    } else if (roll < 46) await handset.user.app.fetchUnit(random.pick(Object.keys(this.factory.files)));
    else if (roll < 60) await people.sync(handset);
    else if (roll < 76) await people.attendToSetbacks(handset.user);
    else if (roll < 82) handset.switchUser();
    else if (roll < 89) handset.online = !handset.online || random.chance(50);
    else if (roll < 93) await network.deliverLate();
    else await this.misfortunes.strike(handset);
  }

  private async syncEveryone(rounds) {
    for (let round = 0; round < rounds; round++)
      for (const person of this.factory.people) await this.people.round(person, true);
  }

  private async settle() {
    const { network, handsets, people, auditor, diary } = this.factory;
    network.calm = true;
    while (await network.deliverLate());
    for (const handset of handsets) {
      handset.online = true;
      handset.storage.maxBytes = Infinity;
      await handset.restart();
    }
    // Someone whose session had ended sends only in the second round, and the others hear of it in the third.
    await this.syncEveryone(3);
    for (const person of people.filter(({ typing }) => typing)) {
      // Work that waits for a delivery can hold a task open on its author's screen, so typing there is not overtaken.
      const worksAhead = person.app.waiting().some(({ edit }) => edit.command.unitId === person.typing.unitId);
      if (!worksAhead) auditor.edits.checkTyping(person.typing, this.factory.files);
      await this.people.finishTyping(person);
    }
    await this.syncEveryone(2);
    for (const person of people) {
      for (const waiting of person.app.waiting()) {
        if (!['delivery', 'earlier', 'photo'].includes(waiting.waitsFor))
          auditor.findings.fault('stuck', `still waits for its ${waiting.waitsFor}`, diary.find(waiting.doneAt));
        await this.people.setAside(person, waiting);
      }
    }
    await this.syncEveryone(2);
  }

  private async audit() {
    const { office, people, auditor, files } = this.factory;
    const history = [];
    for (const unitId of Object.keys(files)) history.push(...(await office.history(unitId)));
    auditor.edits.settled(history, people.flatMap(this.people.notApplied));
    auditor.badNews.settled(files);
    for (const person of people) {
      const changes = await office.everythingFor(person);
      auditor.scope.checkCache(`on the screen of ${person.id}`, await person.app.everything(), changes);
      await person.handset.openApp(person);
      auditor.scope.checkCache(`in the storage of ${person.id}`, await person.app.everything(), changes);
    }
  }

  async run(steps) {
    const { random, handsets, auditor, diary } = this.factory;
    try {
      await this.factory.setUp();
      for (let n = 0; n < steps; n++) await this.despiteStorage(() => this.step(random.pick(handsets)));
      await this.settle();
      await this.audit();
    } catch (error) {
      auditor.findings.fault('crash', error.stack);
    }
    const { faults, tally } = auditor.findings;
    return { faults, tally, story: () => diary.story.map(inWords).join('\n') };
  }
}

/**
 * Several people do random real work on shared ovens through every kind of trouble, under audit.
 * @param world `send(request, token)`, `read(unitId)` and an `adminToken`; optionally `backup()`, and `sendAsPhone` for
 * the phones alone.
 * @returns the `faults` found, a `tally` of the situations met, and a function that tells the whole `story`.
 */
export const simulate = (seed, world, steps = 60) => new Simulation(seed, world).run(steps);
