import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const SCHEMA_VERSION = 1;
const KEY_PREFIX = 'withers/';

const envelopeSchema = z.object({ schemaVersion: z.int().min(1), data: z.unknown() });

/** Describes one AsyncStorage key. */
export type Store<T> = Readonly<{
  key: `${typeof KEY_PREFIX}${string}`;
  schema: z.ZodType<T>;
  /** The value while the key is absent. */
  initialValue: T;
  /** A cache that cannot be read is treated as absent. The user's own records never are. */
  isCache?: boolean;
}>;

type ReadFailure = 'unreadable' | 'corrupt' | 'newer_version';

export class StorageReadError extends Error {
  readonly failure: ReadFailure;

  constructor(key: string, failure: ReadFailure, cause?: unknown) {
    super(`Reading storage key "${key}" failed: ${failure}.`, { cause });
    this.failure = failure;
  }
}

export async function readStore<T>(store: Store<T>): Promise<T> {
  try {
    const text = await AsyncStorage.getItem(store.key).catch((cause: unknown) => {
      throw new StorageReadError(store.key, 'unreadable', cause);
    });
    return text === null ? store.initialValue : parseStoredText(store, text);
  } catch (error) {
    if (store.isCache) return store.initialValue;
    throw error instanceof StorageReadError
      ? error
      : new StorageReadError(store.key, 'corrupt', error);
  }
}

function parseStoredText<T>(store: Store<T>, text: string): T {
  const { schemaVersion, data } = envelopeSchema.parse(JSON.parse(text));
  if (schemaVersion > SCHEMA_VERSION) throw new StorageReadError(store.key, 'newer_version');
  return store.schema.parse(data);
}

/** Validates first, so that nothing is written that the next launch could not read. */
export function serializeValue<T>(store: Store<T>, value: T): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data: store.schema.parse(value) });
}

export async function writeStore<T>(store: Store<T>, value: T): Promise<void> {
  await AsyncStorage.setItem(store.key, serializeValue(store, value));
}

export async function removeStoredKeys(shouldRemove: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && shouldRemove(key),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
