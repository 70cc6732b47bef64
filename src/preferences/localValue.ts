import { Mutex } from 'async-mutex';
import type { ZodType } from 'zod';

import { throwWriteError, type KeyValueStorage } from '@/services/keyValueStorage';
import { readStoredJson } from './readStoredJson';

export type LocalValueListener<Value> = (userId: string, value: Value) => void;

/** A small JSON value that belongs to one account on this device and never syncs. */
export interface LocalValue<Value> {
  defaultValue: Value;
  /** Returns `defaultValue` when nothing valid is stored. */
  readValue: (storage: KeyValueStorage, userId: string) => Promise<Value>;
  /** Updates run one at a time, so `getNextValue` always receives the latest value. */
  updateValue: (storage: KeyValueStorage, userId: string, getNextValue: (value: Value) => Value) => Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToValue: (listener: LocalValueListener<Value>) => () => void;
}

function getKeyPrefix(userId: string): string {
  return `localValues/${userId}/`;
}

/** Call once per value, at module level. `name` must be unique in the app. */
export function defineLocalValue<Value>(
  name: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>,
): LocalValue<Value> {
  const mutex = new Mutex();
  const listeners = new Set<LocalValueListener<Value>>();

  async function readValue(storage: KeyValueStorage, userId: string): Promise<Value> {
    return schema.catch(defaultValue).parse(await readStoredJson(storage, getKeyPrefix(userId) + name));
  }

  return {
    defaultValue,
    readValue: (storage, userId) => mutex.runExclusive(() => readValue(storage, userId)),
    updateValue: (storage, userId, getNextValue) =>
      mutex.runExclusive(async () => {
        const value = getNextValue(await readValue(storage, userId));
        await storage.setItem(getKeyPrefix(userId) + name, JSON.stringify(value ?? null)).catch(throwWriteError);
        listeners.forEach((listener) => listener(userId, value));
      }),
    subscribeToValue: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export async function clearLocalValues(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
