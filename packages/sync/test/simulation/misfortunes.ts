const ROLES = ['production', 'crating', 'accounting', 'shipping', 'technician', 'admin', 'dealer', 'dealer'];
const STAGES = ['production', 'production', 'crating', 'installation', 'commissioning'];

/** What goes wrong around the people, and what the office changes under them. */
export class Misfortunes {
  private undos = [];

  constructor(
    private factory,
    private people
  ) {}

  async strike(handset) {
    const { random, office, restores } = this.factory;
    const roll = random.below(100);
    if (roll < 22) handset.writesUntilKilled = random.below(8);
    else if (roll < 30) await office.endSession(random.pick(handset.people));
    else if (roll < 36) await this.setAsideOldest(handset.user);
    else if (roll < 46) await office.reviseChecklist(random.pick(STAGES));
    else if (roll < 50) await office.reviseChecklist('production', 'propane');
    else if (restores) await this.backUpOrRestore(roll > 75);
    else if (roll < 60) handset.failingWrites = 1 + random.below(3);
    else if (roll < 67) handset.storage.maxBytes = handset.storage.size + random.below(2000);
    else if (roll < 75) handset.storage.maxBytes = Infinity;
    else if (roll < 80) await handset.user.app.tidy();
    else await this.changeRole(random.pick(handset.people));
  }

  private async setAsideOldest(person) {
    const [oldest] = person.app.waiting();
    if (oldest) await this.people.setAside(person, oldest);
  }

  /** The first person stays an admin, or nobody would release a hold for the rest of the run. */
  private async changeRole(person) {
    const { random, office, people, auditor, diary } = this.factory;
    if (person === people[0]) return;
    await office.changeRole(person, random.pick(ROLES));
    diary.note(person.id, 'becomes', person.role, person.dealerId);
    auditor.findings.count('role changes');
  }

  private async backUpOrRestore(restore) {
    const { world, auditor, diary } = this.factory;
    if (!this.undos.length) {
      diary.note('the server is backed up');
      this.undos = [world.backup().restore, auditor.backup()];
    } else if (restore) {
      diary.note('the server is restored');
      for (const undo of this.undos.splice(0)) undo();
      await this.factory.reread();
      auditor.findings.count('restores');
    }
  }
}
