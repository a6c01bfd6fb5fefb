import type { KeyValueStorage } from '../../platform/keyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly values: Map<string, string>;

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const result: Record<string, string | null> = {};
    for (const key of keys) {
      result[key] = this.values.get(key) ?? null;
    }
    return result;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
  }
}
