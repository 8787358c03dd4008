import AsyncStorage from '@react-native-async-storage/async-storage';

import { waitForMs } from '@dev/stand-ins/delay';

const APP_KEY_PREFIX = 'withers/';

// The mock's single-key functions all delegate to these three.
const { multiGet, multiSet, multiRemove } = jest.mocked(AsyncStorage);
const getItems = getImplementation(multiGet);
const setItems = getImplementation(multiSet);
const removeItems = getImplementation(multiRemove);

function getImplementation<Result, Args extends unknown[]>(mock: jest.MockInstance<Result, Args>) {
  const implementation = mock.getMockImplementation();
  if (!implementation) throw new Error(`Mock "${mock.getMockName()}" has no implementation.`);
  return implementation;
}

function isAppKey(key: string): boolean {
  return key.startsWith(APP_KEY_PREFIX);
}

/** Removes every injected fault. Stored values stay as they are. */
export function restoreStorage(): void {
  multiGet.mockImplementation(getItems);
  multiSet.mockImplementation(setItems);
  multiRemove.mockImplementation(removeItems);
}

/** The stored text of every app key, regardless of injected faults. */
export async function readRawEntries(): Promise<Record<string, string | null>> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isAppKey);
  return Object.fromEntries(await getItems(keys));
}

export function rejectReads(...failingKeys: string[]): void {
  multiGet.mockImplementation(async (keys) => {
    if (keys.some((key) => failingKeys.includes(key))) throw new Error('I/O error');
    return getItems(keys);
  });
}

/** Awaits `beforeWrite` before each write or removal of app keys. The fake store is unaffected. */
function interceptWrites(beforeWrite: (writeIndex: number) => Promise<void>): void {
  let writeCount = 0;
  multiSet.mockImplementation(async (entries) => {
    if (entries.some(([key]) => isAppKey(key))) await beforeWrite(writeCount++);
    return setItems(entries);
  });
  multiRemove.mockImplementation(async (keys) => {
    if (keys.some(isAppKey)) await beforeWrite(writeCount++);
    return removeItems(keys);
  });
}

/** Simulates full storage, which starts after `allowedWriteCount` more writes. */
export function rejectWrites({ allowedWriteCount = 0, delayMs = 0 } = {}): void {
  interceptWrites(async (writeIndex) => {
    if (writeIndex < allowedWriteCount) return;
    if (delayMs > 0) await waitForMs(delayMs);
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  });
}

export function delayWrites(delayMs: number): void {
  interceptWrites(() => waitForMs(delayMs));
}

/** Simulates a terminated process: writes after `allowedWriteCount` never apply or settle. */
export function blockWrites(allowedWriteCount: number): { hasBlockedWrite: boolean } {
  const status = { hasBlockedWrite: false };
  interceptWrites(async (writeIndex) => {
    if (writeIndex < allowedWriteCount) return;
    status.hasBlockedWrite = true;
    await new Promise(() => undefined);
  });
  return status;
}
