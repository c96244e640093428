import { digestOf } from '@ovens/domain';
import type { Device } from './ports';

export const namespaceOf = ({ server, profile }: { server: string; profile: { id: string } }) =>
  digestOf([server, profile.id]).slice(0, 16);

/** One owner's part of the device's storage: JSON, one record a key. */
export class Shelf {
  private readonly prefix: string;

  constructor(
    private readonly device: Pick<Device, 'storage' | 'siblings'>,
    namespace: string
  ) {
    this.prefix = `${namespace}/`;
  }

  async keys(prefix: string): Promise<string[]> {
    return (await this.device.storage.keys(this.prefix + prefix)).map((key) => key.slice(this.prefix.length));
  }

  async getMany<T>(keys: string[]): Promise<Map<string, T>> {
    const values = keys.length ? await this.device.storage.getMany(keys.map((key) => this.prefix + key)) : [];
    const found = new Map<string, T>();
    keys.forEach((key, index) => {
      const value = values[index];
      if (value != null) found.set(key, JSON.parse(value) as T);
    });
    return found;
  }

  async get<T>(key: string): Promise<T | undefined> {
    return (await this.getMany<T>([key])).get(key);
  }

  async all<T>(prefix: string): Promise<Map<string, T>> {
    const entries = await this.device.storage.entries(this.prefix + prefix);
    return new Map(entries.map(([key, value]) => [key.slice(this.prefix.length), JSON.parse(value) as T]));
  }

  async setMany(entries: [key: string, value: unknown][]): Promise<void> {
    if (!entries.length) return;
    const stored = entries.map(([key, value]): [string, string] => [this.prefix + key, JSON.stringify(value)]);
    await this.device.storage.setMany(stored);
    this.device.siblings?.announce(stored.map(([key]) => key));
  }

  set(key: string, value: unknown): Promise<void> {
    return this.setMany([[key, value]]);
  }

  async remove(keys: string[]): Promise<void> {
    if (!keys.length) return;
    const stored = keys.map((key) => this.prefix + key);
    await this.device.storage.removeMany(stored);
    this.device.siblings?.announce(stored);
  }

  /** Hears of the keys that another tab has written. */
  watch(onChange: (keys: string[]) => void): () => void {
    const own = (keys: string[]) =>
      keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
    return this.device.siblings?.listen((keys) => onChange(own(keys))) ?? (() => undefined);
  }
}
