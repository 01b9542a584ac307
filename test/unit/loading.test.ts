import { STORAGE_KEYS } from '@/database/schemas';
import { EMPTY_COLLECTION } from '@/types/collection';

import expectedCollection from '../fixtures/format1.collection.json';
import storedValues from '../fixtures/format1.storage.json';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { loadAfterRestart, openStorage } from '../support/database';

const createStorage = (overrides = {}) =>
  createMemoryStorage(Object.entries({ ...storedValues, ...overrides }));

const CORRUPTIONS = {
  truncated: (text) => text.slice(0, -7),
  empty: () => '',
  'wrong-shaped': () => '{"version":1,"items":[{"id":7}]}',
  'newer-version': (text) => text.replace('"version":1', '"version":2'),
};

test('empty storage is a fresh install', async () => {
  expect(await loadAfterRestart(createMemoryStorage())).toEqual(EMPTY_COLLECTION);
});

test('the format 1 fixture opens whole', async () => {
  expect(await loadAfterRestart(createStorage())).toEqual(expectedCollection);
});

describe.each(STORAGE_KEYS)('the %s key', (key) => {
  test.each(Object.entries(CORRUPTIONS))(
    'stays byte for byte when %s',
    async (_name, corruptText) => {
      const storage = createStorage({ [key]: corruptText(storedValues[key]) });
      const expectedValues = new Map(storage.values);
      expect((await openStorage(storage)).status).toBe('failed');
      expect(storage.values).toEqual(expectedValues);
    },
  );

  test('fails the load when its read is rejected', async () => {
    const storage = createStorage();
    storage.shouldReject = (call) => call.key === key;
    expect((await openStorage(storage)).status).toBe('failed');
  });
});

test('a newer format is reported as such', async () => {
  expect(await openStorage(createStorage({ sets: '{"version":2}' }))).toMatchObject({
    isNewerFormat: true,
  });
});

test('a set whose caps revision is absent fails the load', async () => {
  expect(await openStorage(createStorage({ caps: '{"version":1,"items":[]}' }))).toMatchObject({
    failedParts: ['sets'],
  });
});

test.each([
  '[6,1,0,"",99,-1]',
  '[3,1.1,0,"",99,-1]',
  '[3,1,4,"",99,-1]',
  '[3,1,0,7,99,-1]',
  '[3,1,0,"",100,-1]',
  '[3,1,0,"",99,12]',
  '[3,1,0,""]',
  'null',
])('the cap tuple %s fails the load', async (tuple) => {
  const storage = createStorage({ caps: storedValues.caps.replace('[3,1,0,"",99,-1]', tuple) });
  expect((await openStorage(storage)).status).toBe('failed');
});

describe('a fresh start', () => {
  test('copies the unreadable values to backup keys', async () => {
    const storage = createStorage({ sets: '{"vers' });
    await (await openStorage(storage)).resetFailedParts();
    expect(Object.fromEntries(storage.values)).toMatchObject({
      'backup:2027-01-08T12:00:00.000Z:sets': '{"vers',
      'backup:2027-01-08T12:00:00.000Z:caps': storedValues.caps,
    });
  });

  test('keeps the readable parts', async () => {
    const storage = createStorage({ sets: '{"vers' });
    await (await openStorage(storage)).resetFailedParts();
    expect(await loadAfterRestart(storage)).toEqual({ ...expectedCollection, sets: [] });
  });

  test('removes nothing when the backup fails', async () => {
    const storage = createStorage({ sets: '{"vers' });
    const expectedValues = new Map(storage.values);
    storage.shouldReject = ({ method }) => method === 'setItem';
    await expect((await openStorage(storage)).resetFailedParts()).rejects.toThrow();
    expect(storage.values).toEqual(expectedValues);
  });
});
