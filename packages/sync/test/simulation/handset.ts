import { NoReply } from '../../src';
import { MemoryStorage } from '../phone';
import { App } from './driver';

/**
 * A phone that one or more people sign in to. Its clock is wrong, its storage fails and fills, and its app is killed
 * between any two writes.
 */
export class Handset {
  /** The first is at the screen. The others have switched user, and their queues keep sending. */
  people = [];
  online = true;
  storage = new MemoryStorage();
  files = new Set();
  writesUntilKilled = Infinity;
  failingWrites = 0;
  dead = true;

  constructor(
    private send,
    private newId,
    public now,
    private onChange
  ) {
    this.storage.beforeWrite = () => {
      this.dead ||= this.writesUntilKilled-- <= 0;
      if (this.dead || this.failingWrites-- > 0) throw new Error('storage');
    };
  }

  get user() {
    return this.people[0];
  }

  switchUser() {
    this.people.push(this.people.shift());
  }

  async restart() {
    Object.assign(this, { dead: false, writesUntilKilled: Infinity, failingWrites: 0 });
    for (const person of this.people) await this.openApp(person);
  }

  async openApp(person) {
    person.app?.close();
    const device = {
      storage: this.storage,
      files: {
        exists: async (path) => this.files.has(path),
        remove: async (path) => void (this.dead || this.files.delete(path))
      },
      transport: async (request) => {
        if (this.dead || !this.online) throw new NoReply('offline');
        return this.send(request, person);
      },
      newId: this.newId,
      now: this.now
    };
    person.app = await App.open(device, person.profile);
    person.app.onChange(() => this.onChange(person));
    this.onChange(person);
  }
}
