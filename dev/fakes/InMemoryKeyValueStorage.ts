import type { KeyValueStorage } from '../../src/services/serviceDependencies';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_QUERY_PARAMETERS = 999;

function checkParameterCount(parameterCount: number): void {
  if (parameterCount > MAX_QUERY_PARAMETERS) {
    throw new Error(
      `The query has ${parameterCount} parameters; the limit is ${MAX_QUERY_PARAMETERS}`,
    );
  }
}

/** Has the limits of AsyncStorage's SQLite database on older Android versions. */
export class InMemoryKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()].sort();
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    checkParameterCount(keys.length);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(valuesByKey: Record<string, string>): Promise<void> {
    const entries = Object.entries(valuesByKey);
    checkParameterCount(2 * entries.length);
    for (const [key, value] of entries) {
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error(
          `The value of key ${key} exceeds ${MAX_VALUE_BYTES} bytes`,
        );
      }
    }
    entries.forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    checkParameterCount(keys.length);
    keys.forEach(key => this.values.delete(key));
  }
}
