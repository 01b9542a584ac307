import type { KeyValueStorage } from '@/types/device';

export interface StorageCall {
  method: keyof KeyValueStorage;
  key: string;
}

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  calls: StorageCall[];
  /** Replace this to make the matching calls reject. */
  shouldReject(call: StorageCall): boolean;
  /** When true, a rejected write still takes effect, as when an acknowledgement is lost. */
  appliesRejectedWrites: boolean;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  async function runCall<Result>(call: StorageCall, apply: () => Result): Promise<Result> {
    storage.calls.push(call);
    if (!storage.shouldReject(call)) return apply();
    if (storage.appliesRejectedWrites) apply();
    throw new Error(`${call.method} rejected for key ${call.key}`);
  }

  const storage: MemoryStorage = {
    values: new Map(entries),
    calls: [],
    shouldReject: () => false,
    appliesRejectedWrites: false,
    getItem: (key) => runCall({ method: 'getItem', key }, () => storage.values.get(key) ?? null),
    setItem: (key, value) =>
      runCall({ method: 'setItem', key }, () => void storage.values.set(key, value)),
    removeItem: (key) =>
      runCall({ method: 'removeItem', key }, () => void storage.values.delete(key)),
  };
  return storage;
}
