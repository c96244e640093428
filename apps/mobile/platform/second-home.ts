import { digestOf } from '@ovens/domain';
import type { KeyValueStore } from '@ovens/sync';
import { Directory, File, Paths } from 'expo-file-system';

/** `plugins/no-backup.js` keeps this folder out of iCloud. */
const FOLDER = 'unsent';
/** A file is named by its key's digest and a number that rises with each write. An empty `.gone` marks a removal. */
const NAME = /^(\w+)\.(\d+)\.(json|gone)$/;

type Entry = [key: string, value: string];

const fileAt = (name: string) => new File(Paths.document, FOLDER, name);
const stemOf = (key: string) => digestOf(key).slice(0, 32);

/** Null for a file whose write was cut short. A file that cannot be read throws, so that it is not taken for one. */
function entryIn(name: string): Entry | null {
  const bytes = fileAt(name).bytesSync();
  try {
    return JSON.parse(new TextDecoder().decode(bytes)) as Entry;
  } catch {
    return null;
  }
}

/**
 * Keeps entries in files as well as in a store that can lose them, or keep a write that it reported as failed.
 *
 * The files decide: a change has happened once its file is whole, whatever the store then says. The store's copy is
 * used only for a key of which no whole file speaks, as after an upgrade or a power cut.
 */
export class SecondHome {
  readonly values = new Map<string, string>();
  /** The file that speaks for each key, by its stem. */
  private readonly files = new Map<string, string>();
  private lastNumber = 0;
  /** Something outdated may be left in the store or the folder. Marks of removal then stay until the next start. */
  private untidy = false;

  private constructor(private readonly store: KeyValueStore) {}

  /** Brings the two homes into agreement on the keys that `belongs` accepts. */
  static async open(store: KeyValueStore, belongs: (key: string) => boolean): Promise<SecondHome> {
    const home = new SecondHome(store);
    const keys = (await store.keys('')).filter(belongs);
    const copies = keys.length ? await store.getMany(keys) : [];
    const stored = new Map(keys.map((key, index) => [key, copies[index] ?? null]));
    home.readFolder();

    const removed: string[] = [];
    for (const [key, value] of stored) {
      if (home.values.has(key)) continue;
      if (value === null || home.files.has(stemOf(key))) removed.push(key);
      else home.adopt(key, value);
    }
    const lost = [...home.values].filter(([key, value]) => stored.get(key) !== value);
    if (lost.length) await home.tolerate(store.setMany(lost));
    if (removed.length) await home.tolerate(store.removeMany(removed));
    home.dropMarks([...home.files].filter(([, name]) => name.endsWith('.gone')));
    return home;
  }

  async setMany(entries: Entry[]): Promise<void> {
    for (const [key, value] of entries) {
      this.write(key, value);
      this.values.set(key, value);
    }
    if (entries.length) await this.tolerate(this.store.setMany(entries));
  }

  async removeMany(keys: string[]): Promise<void> {
    const held = keys.filter((key) => this.values.has(key));
    const marks = held.map((key) => {
      const mark = this.write(key, null);
      this.values.delete(key);
      return mark;
    });
    if (held.length) await this.tolerate(this.store.removeMany(held));
    this.dropMarks(marks);
  }

  private readFolder(): void {
    const folder = new Directory(Paths.document, FOLDER);
    const found = (folder.exists ? folder.list() : []).flatMap(({ name }) => {
      const [, stem, number, kind] = NAME.exec(name) ?? [];
      return stem ? { name, stem, number: Number(number), isMark: kind === 'gone' } : [];
    });
    found.sort((a, b) => b.number - a.number);
    this.lastNumber = found[0]?.number ?? 0;
    for (const { name, stem, isMark } of found) {
      const outdated = this.files.has(stem);
      const entry = outdated || isMark ? null : entryIn(name);
      if (entry) this.values.set(...entry);
      if (entry || (isMark && !outdated)) this.files.set(stem, name);
      else this.delete(name);
    }
  }

  /** A phone that is too full for the file must still open. The store has the entry, and the next start tries again. */
  private adopt(key: string, value: string): void {
    this.values.set(key, value);
    try {
      this.write(key, value);
    } catch {
      this.untidy = true;
    }
  }

  /** Each write makes a new file, because expo-file-system can neither write nor replace one in a single step. */
  private write(key: string, value: string | null): [stem: string, name: string] {
    const stem = stemOf(key);
    const name = `${stem}.${++this.lastNumber}.${value === null ? 'gone' : 'json'}`;
    try {
      fileAt(name).create({ intermediates: true });
      if (value !== null) fileAt(name).write(JSON.stringify([key, value]));
    } catch (error) {
      this.delete(name);
      throw error;
    }
    const earlier = this.files.get(stem);
    this.files.set(stem, name);
    if (earlier) this.delete(earlier);
    return [stem, name];
  }

  private dropMarks(marks: [stem: string, name: string][]): void {
    if (this.untidy) return;
    for (const [stem, name] of marks) {
      if (this.files.get(stem) === name) this.files.delete(stem);
      this.delete(name);
    }
  }

  private delete(name: string): void {
    try {
      if (fileAt(name).exists) fileAt(name).delete();
    } catch {
      this.untidy = true;
    }
  }

  private tolerate(change: Promise<void>): Promise<void> {
    return change.catch(() => void (this.untidy = true));
  }
}
