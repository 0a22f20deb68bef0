import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import { storageReportSlice, type CorruptValue } from '../core/storageReportSlice';
import { PERSISTED_SLICES, type RootState } from '../rootReducer';
import { parseStoredValue, serializeStoredValue } from './storedValue';

export class NewerStorageVersionError extends Error {}

/**
 * Rejects without writing when the read fails or a value has a newer version than the app's.
 * Moves each corrupt value to a backup key, and lists it in the `storageReport` slice.
 */
export async function readStoredState(storage: KeyValueStorage): Promise<Partial<RootState>> {
  const storedTexts = await storage.getMany(PERSISTED_SLICES.map(slice => slice.persistence.key));
  const state: Partial<RootState> = {};
  const corruptValues: CorruptValue[] = [];
  const recoveryEntries: Record<string, string> = {};

  for (const { name, persistence, getInitialState } of PERSISTED_SLICES) {
    const text = storedTexts[persistence.key];
    const result = parseStoredValue(persistence, text);
    if (result.status === 'valid') {
      Object.assign(state, { [name]: result.data });
    } else if (result.status === 'newerVersion') {
      throw new NewerStorageVersionError(
        `${persistence.key} has a version above ${persistence.version}`,
      );
    } else if (result.status === 'corrupt') {
      const backupKey = `backup:${persistence.key}:${Date.now()}`;
      corruptValues.push({ sliceName: name, backupKey });
      recoveryEntries[backupKey] = text ?? '';
      recoveryEntries[persistence.key] = serializeStoredValue(persistence, getInitialState());
    }
  }

  if (corruptValues.length > 0) {
    const { persistence } = storageReportSlice;
    state.storageReport = [...(state.storageReport ?? []), ...corruptValues];
    recoveryEntries[persistence.key] = serializeStoredValue(persistence, state.storageReport);
    await storage.setMany(recoveryEntries);
  }
  return state;
}
