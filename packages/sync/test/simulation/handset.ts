import { NoReply, SyncEngine } from '../../src';
import { MemoryStorage } from '../phone';

/** One user's phone: its clock is wrong, its storage fails and fills, and its app is killed between any two writes. */
export class Handset {
  engine;
  online = true;
  storage = new MemoryStorage();
  files = new Set();
  writesUntilKilled = Infinity;
  failingWrites = 0;
  dead = true;

  constructor(
    public user,
    private network,
    private newId,
    private skew
  ) {
    this.storage.beforeWrite = () => {
      this.dead ||= this.writesUntilKilled-- <= 0;
      if (this.dead || this.failingWrites-- > 0) throw new Error('storage');
    };
  }

  now = () => new Date(Date.now() + this.skew).toISOString();

  async restart() {
    this.engine?.close();
    Object.assign(this, { dead: false, writesUntilKilled: Infinity, failingWrites: 0 });
    const { user } = this;
    const device = {
      storage: this.storage,
      files: {
        exists: async (path) => this.files.has(path),
        remove: async (path) => void (this.dead || this.files.delete(path))
      },
      transport: async (request) => {
        if (this.dead || !this.online) throw new NoReply('offline');
        return this.network.send(request, user.token, user);
      },
      newId: this.newId,
      now: this.now
    };
    this.engine = await SyncEngine.open(device, { server: 'simulated', profile: user.profile });
  }

  async sync() {
    await this.engine.sync();
    if (this.dead) return;
    this.user.profile = this.engine.status.profile;
    if (!this.engine.status.signedOut) return;
    await this.user.signIn();
    await this.restart();
  }

  /** The confirmed records in storage, by `kind/id`. */
  cached() {
    const entries = [...this.storage.data].map(([key, value]) => [/\/(?:cache|lazy)\/(.*)/.exec(key)?.[1], value]);
    return new Map(entries.filter(([key]) => key).map(([key, value]) => [key, JSON.parse(value).record]));
  }
}
