import type { Replica } from './replica';

export const DRAFT = 'draft/';

/** What a person has entered that has not become an edit yet, kept across restarts. */
export class Drafts {
  private values = new Map<string, unknown>();
  /** Drafts that are gone from memory and may still be in storage, where a restart would bring them back. */
  private readonly leftOver = new Set<string>();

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
    return this.remember(key, value) ? this.replica.turn(() => this.store(key, value)) : Promise.resolve();
  }

  /** As `set`, for a caller that holds the turn. */
  async setInTurn(key: string, value: unknown): Promise<void> {
    if (this.remember(key, value)) await this.store(key, value);
  }

  /** Removes a draft from memory now, and from storage at the next `removeLeftOver`. */
  forget(key: string): boolean {
    const known = this.values.delete(DRAFT + key);
    if (known) this.leftOver.add(DRAFT + key);
    return known;
  }

  /** Call it in a turn. */
  async removeLeftOver(): Promise<void> {
    const keys = [...this.leftOver];
    await this.replica.shelf.remove(keys);
    for (const key of keys) this.leftOver.delete(key);
  }

  private remember(key: string, value: unknown): boolean {
    if (value === undefined) return this.forget(key);
    this.leftOver.delete(DRAFT + key);
    this.values.set(DRAFT + key, value);
    return true;
  }

  /** A value that a later keystroke has replaced need not be written. */
  private async store(key: string, value: unknown): Promise<void> {
    if (this.get(key) !== value) return;
    await (value === undefined ? this.removeLeftOver() : this.replica.keep([[DRAFT + key, value]]));
  }
}
