import type { KeyValueStorage } from '../../src/services/storage';

export type FakeStorage = ReturnType<typeof createFakeStorage>;

export function createFakeStorage(initialItems: [string, string][] = []) {
  const items = new Map(initialItems);
  const state = { isReadFailing: false, isWriteFailing: false, writeCount: 0 };
  const storage: KeyValueStorage = {
    async getItem(key) {
      if (state.isReadFailing) throw new Error(`Read of ${key} failed`);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      // As on the phone, the value is not durable in the tick of the call.
      await Promise.resolve();
      if (state.isWriteFailing) throw new Error(`Write of ${key} failed`);
      state.writeCount += 1;
      items.set(key, value);
    },
  };
  return { ...storage, items, state };
}
