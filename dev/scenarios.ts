import { delay } from 'es-toolkit';

import { createMemoryStorage, type MemoryStorage } from '@/test/standIns/memoryStorage';
import { generateKeyboards, generateSets } from '@/test/support/generatedCollection';
import { createStoredEntries } from '@/test/support/storedEntries';
import type { Device } from '@/types/device';
import { MAX_KEYBOARD_COUNT, MAX_SET_COUNT } from '@/types/limits';

import { browserDevice } from './browserDevice';
import { SAMPLE_COLLECTION } from './sampleCollection';

const SLOW_WRITE_MS = 300;

async function createStorage(collection = SAMPLE_COLLECTION): Promise<MemoryStorage> {
  return createMemoryStorage(await createStoredEntries(collection));
}

/** Rejects the first read and every other write, so that each retry succeeds. */
async function createFailingStorage(): Promise<MemoryStorage> {
  const storage = await createStorage();
  storage.shouldReject = ({ method }) => {
    const callCount = storage.calls.filter((call) => call.method === method).length;
    return method === 'getItem' ? callCount === 1 : callCount % 2 === 1;
  };
  return storage;
}

async function denyAccess(): Promise<'denied'> {
  return 'denied';
}

const SCENARIOS: Partial<Record<string, () => Promise<Partial<Device>>>> = {
  sample: async () => ({ storage: await createStorage() }),
  largest: async () => ({
    storage: await createStorage({
      keyboards: generateKeyboards(MAX_KEYBOARD_COUNT),
      sets: generateSets(MAX_SET_COUNT, 1),
    }),
  }),
  'photos-denied': async () => ({
    storage: await createStorage(),
    photos: { ...browserDevice.photos, requestAccess: denyAccess, checkAccess: denyAccess },
    sharing: { ...browserDevice.sharing, saveToPhotos: denyAccess },
  }),
  'storage-failing': async () => ({ storage: await createFailingStorage() }),
  'storage-slow': async () => ({
    storage: {
      ...browserDevice.storage,
      setItem: (key, value) =>
        delay(SLOW_WRITE_MS).then(() => browserDevice.storage.setItem(key, value)),
    },
  }),
  'share-failing': async () => {
    let attemptCount = 0;
    return {
      storage: await createStorage(),
      sharing: {
        ...browserDevice.sharing,
        async shareFile(file) {
          if (++attemptCount === 1) throw new Error(`cannot write ${file.name}`);
          await browserDevice.sharing.shareFile(file);
        },
      },
    };
  },
};

export async function createScenarioDevice(scenarioName: string | null): Promise<Device> {
  if (scenarioName === null) return browserDevice;
  const createStandIns = SCENARIOS[scenarioName];
  if (!createStandIns) {
    throw new Error(
      `scenario "${scenarioName}" is not one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return { ...browserDevice, ...(await createStandIns()) };
}
