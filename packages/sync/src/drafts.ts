import type { Replica } from './replica';

const DRAFT = 'draft/';

/** Typing that has not become an edit yet, kept across restarts. */
export class Drafts {
  private values = new Map<string, unknown>();

  constructor(private readonly replica: Replica) {}

  async load(): Promise<void> {
    this.values = await this.replica.shelf.all(DRAFT);
  }

  get<T>(key: string): T | undefined {
    return this.values.get(DRAFT + key) as T | undefined;
  }

  keys(prefix: string): string[] {
    return [...this.values.keys()]
      .filter((key) => key.startsWith(DRAFT + prefix))
      .map((key) => key.slice(DRAFT.length));
  }

  /** Undefined removes the draft. `get` has the new value at once; this resolves when storage has it. */
  set(key: string, value: unknown): Promise<void> {
    const stored = DRAFT + key;
    if (value !== undefined) this.values.set(stored, value);
    else if (!this.values.delete(stored)) return Promise.resolve();
    return this.replica.turn(async () => {
      if (this.values.get(stored) !== value) return;
      await (value === undefined ? this.replica.shelf.remove([stored]) : this.replica.keep([[stored, value]]));
    });
  }
}
