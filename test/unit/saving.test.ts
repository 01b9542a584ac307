import { delay, isEqual } from 'es-toolkit';

import { createKitCaps } from '@/services/catalog/kits';
import { LIMIT_MESSAGES } from '@/services/validation/limitMessages';

import { buildCap, buildKeyboard, buildSet, KITS_60 } from '../support/builders';
import { flushPromises, loadAfterRestart, openCollection } from '../support/database';
import { generateKeyboards, generateSets } from '../support/generatedCollection';
import { createStoredEntries } from '../support/storedEntries';

const COLLECTION = {
  keyboards: [buildKeyboard()],
  sets: [buildSet('Olive', KITS_60), buildSet('Dune', ['ISO'])],
  pullProgress: [{ keyboardId: 'board', fingerprint: 'abc', doneStepIndexes: [0] }],
};
const SET_DRAFT = {
  name: 'New',
  profile: 'SA',
  stem: 'MX',
  palette: [],
  caps: createKitCaps(['NUMPAD']),
};
const KEYBOARD_DRAFT = {
  name: 'New',
  layout: '65',
  standard: 'ISO',
  bottomRow: 'BLOCKER',
  stem: 'MX',
  profile: 'SA',
};

const ACTION_ARGUMENTS = {
  addKeyboard: [KEYBOARD_DRAFT],
  updateKeyboard: ['board', KEYBOARD_DRAFT],
  deleteKeyboard: ['board'],
  addSet: [SET_DRAFT],
  updateSet: ['Olive', SET_DRAFT],
  deleteSet: ['Olive'],
  switchSets: [['Olive'], false],
  moveSet: [0, 1],
  savePullProgress: [{ keyboardId: 'board', fingerprint: 'def', doneStepIndexes: [1, 2] }],
  completeShopOrder: [1],
};

const removeUndefined = (value) => JSON.parse(JSON.stringify(value));

test('the crash tests cover every store action', async () => {
  const { actions } = await openCollection(COLLECTION);
  expect(Object.keys(ACTION_ARGUMENTS)).toEqual(Object.keys(actions));
});

describe.each(Object.entries(ACTION_ARGUMENTS))('%s', (actionName, actionArguments) => {
  const failures = [1, 2, 3].flatMap((callNumber) => [
    [callNumber, false],
    [callNumber, true],
  ]);

  async function runWithFailure(callNumber, appliesRejectedWrites) {
    const database = await openCollection(COLLECTION);
    const { storage, actions, getCollection } = database;
    const before = getCollection();
    storage.appliesRejectedWrites = appliesRejectedWrites;
    storage.shouldReject = () => storage.calls.length >= callNumber;
    actions[actionName](...actionArguments);
    await flushPromises();
    return { ...database, before, after: removeUndefined(getCollection()) };
  }

  test.each(failures)(
    'leaves each part wholly old or new when write %d fails (applied: %s)',
    async (callNumber, isApplied) => {
      const { storage, before, after } = await runWithFailure(callNumber, isApplied);
      const tornParts = Object.entries(await loadAfterRestart(storage)).filter(
        ([part, records]) =>
          !isEqual(records, before[part]) && !isEqual(removeUndefined(records), after[part]),
      );
      expect(tornParts).toEqual([]);
    },
  );

  test.each(failures)(
    'is stored by a retry after write %d fails (applied: %s)',
    async (callNumber, isApplied) => {
      const { storage, after, saveNow } = await runWithFailure(callNumber, isApplied);
      storage.shouldReject = () => false;
      await saveNow();
      expect(await loadAfterRestart(storage)).toEqual(after);
    },
  );
});

test('a second edit keeps the caps of a commit that was applied but rejected', async () => {
  const { storage, actions } = await openCollection(COLLECTION);
  storage.shouldReject = ({ key }) => key === 'sets';
  storage.appliesRejectedWrites = true;
  actions.updateSet('Olive', SET_DRAFT);
  await flushPromises();
  storage.appliesRejectedWrites = false;
  actions.updateSet('Olive', { ...SET_DRAFT, caps: [] });
  await flushPromises();
  expect((await loadAfterRestart(storage)).sets[0]).toMatchObject(SET_DRAFT);
});

test('a toggle writes only the sets key', async () => {
  const { storage, actions } = await openCollection(COLLECTION);
  actions.switchSets(['Olive'], false);
  await flushPromises();
  expect(storage.calls).toEqual([{ method: 'setItem', key: 'sets' }]);
});

test('the last of many toggles wins on slow storage', async () => {
  const { storage, actions, saveNow } = await openCollection(COLLECTION);
  const { setItem } = storage;
  let writeCount = 0;
  storage.setItem = (key, value) => delay(writeCount++ % 2 ? 1 : 9).then(() => setItem(key, value));
  for (let tapIndex = 0; tapIndex < 41; tapIndex++) {
    actions.switchSets(['Olive'], tapIndex % 2 === 1);
    await delay(1);
  }
  await saveNow();
  expect((await loadAfterRestart(storage)).sets[0].enabled).toBe(false);
});

test('a failed write is reported until a save succeeds', async () => {
  const { storage, actions, saveNow, hasFailed } = await openCollection(COLLECTION);
  storage.shouldReject = () => true;
  actions.switchSets(['Olive'], false);
  await flushPromises();
  expect(hasFailed()).toBe(true);
  storage.shouldReject = () => false;
  await saveNow();
  expect(hasFailed()).toBe(false);
});

test('deleting a set removes its caps from storage', async () => {
  const { storage, actions } = await openCollection(COLLECTION);
  actions.deleteSet('Olive');
  await flushPromises();
  expect(storage.values.get('caps')).not.toContain('Olive');
});

describe('limits', () => {
  test('the largest value for 200 usual sets is under 1 MB', async () => {
    const entries = await createStoredEntries({ sets: generateSets(200, 1) });
    expect(Math.max(...entries.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(1e6);
  });

  test('a 51st keyboard is rejected', async () => {
    const { actions, getCollection } = await openCollection({ keyboards: generateKeyboards(50) });
    expect(actions.addKeyboard(KEYBOARD_DRAFT).message).toBe(LIMIT_MESSAGES.keyboardCount);
    expect(getCollection().keyboards).toHaveLength(50);
  });

  test('a 201st set is rejected', async () => {
    const { actions, getCollection } = await openCollection({ sets: generateSets(200, 1) });
    expect(actions.addSet(SET_DRAFT).message).toBe(LIMIT_MESSAGES.setCount);
    expect(getCollection().sets).toHaveLength(200);
  });

  test('a 401st cap line is rejected', async () => {
    const { actions } = await openCollection(COLLECTION);
    const caps = Array(401).fill(buildCap('A', 3));
    expect(actions.updateSet('Olive', { ...SET_DRAFT, caps }).message).toBe(
      LIMIT_MESSAGES.capLineCount,
    );
  });

  test('an edit that would take the caps value past 1.9 MB is rejected', async () => {
    const { storage, actions, saveNow } = await openCollection({});
    const draft = { ...SET_DRAFT, caps: Array(400).fill(buildCap('🎹'.repeat(16), 3)) };
    let result;
    do {
      result = actions.addSet(draft);
      await saveNow();
    } while (result.isAccepted);
    expect(result.message).toBe(LIMIT_MESSAGES.storageSize);
    expect(Buffer.byteLength(storage.values.get('caps'))).toBeLessThanOrEqual(1.9e6);
  });
});
