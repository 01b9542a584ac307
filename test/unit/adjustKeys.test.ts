import * as fc from 'fast-check';

import { listCommonChanges } from '@/services/adjust/commonChanges';
import {
  addKey,
  canSplitKey,
  changeKey,
  moveKey,
  removeKey,
  splitKey,
} from '@/services/adjust/keyEdits';
import {
  convertToKeyRows,
  getRowKeys,
  layOutKeyRows,
  listKeyAddresses,
} from '@/services/adjust/keyRows';
import { listKeySlots } from '@/services/adjust/keySlots';
import { computeFit } from '@/services/fit/computeFit';
import { listVisualChecks } from '@/services/fit/visualChecks';
import { buildPresetPositions } from '@/services/layout/presets';
import { checkKeyCount, keyFormSchema } from '@/services/validation/keyForm';

import { checkProperty } from '../support/arbitraries';
import { ALL_PRESETS, buildKeyboard } from '../support/builders';
import { findOverlaps } from '../support/overlaps';

function createKeyRows(overrides = {}) {
  const preset = buildKeyboard(overrides);
  return convertToKeyRows(preset.layout, buildPresetPositions(preset));
}

const describeRow = (keyRows, row) =>
  layOutKeyRows(keyRows)
    .filter((position) => position.row === row)
    .map(({ label, x }) => `${label}@${x}`);

test.each(ALL_PRESETS)(
  '$layout $standard $bottomRow converts to rows and back unchanged',
  (preset) => {
    expect(layOutKeyRows(createKeyRows(preset))).toEqual(buildPresetPositions(preset));
  },
);

test('no sequence of edits makes keys overlap', () => {
  const resizeKey = (widthU, shape) => (keyRows, address) =>
    changeKey(keyRows, address, { label: 'X', widthU, shape });
  const edits = [
    resizeKey(1, 'TALL'),
    resizeKey(1.25, 'ISO_ENTER'),
    resizeKey(3.75, 'STANDARD'),
    removeKey,
    (keyRows, address) => moveKey(keyRows, address, -1),
    (keyRows, address) => moveKey(keyRows, address, 1),
    (keyRows, address) =>
      canSplitKey(getRowKeys(keyRows, address.row)[address.index])
        ? splitKey(keyRows, address)
        : { keyRows },
    (keyRows, { row }) =>
      addKey(
        keyRows,
        listKeySlots(keyRows).find((slot) => slot.row === row),
      ),
  ];
  const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...edits), fc.nat(500)), {
    minLength: 15,
    maxLength: 30,
  });
  checkProperty(fc.tuple(fc.constantFrom(...ALL_PRESETS), stepsArbitrary), ([preset, steps]) => {
    let keyRows = createKeyRows(preset);
    for (const [applyEdit, keyNumber] of steps) {
      const addresses = listKeyAddresses(keyRows);
      ({ keyRows } = applyEdit(keyRows, addresses[keyNumber % addresses.length]));
    }
    expect(findOverlaps([...layOutKeyRows(keyRows), ...listKeySlots(keyRows)])).toEqual([]);
  });
});

test('narrowing a widened key moves later keys back, past a tall key too', () => {
  const keyRows = createKeyRows({ layout: 'FULL' });
  const resizeCtrl = (rows, widthU) =>
    changeKey(rows, { row: 5, index: 0 }, { label: 'Ctrl', widthU, shape: 'STANDARD' }).keyRows;
  expect(layOutKeyRows(resizeCtrl(resizeCtrl(keyRows, 2), 1.25))).toEqual(layOutKeyRows(keyRows));
});

test('removing a key leaves the others in place', () => {
  const keyRows = createKeyRows();
  expect(describeRow(removeKey(keyRows, { row: 5, index: 0 }).keyRows, 5)).toEqual(
    describeRow(keyRows, 5).slice(1),
  );
});

test('a key moved towards a touching key swaps with it', () => {
  const { keyRows, selection } = moveKey(createKeyRows(), { row: 5, index: 0 }, 1);
  expect(describeRow(keyRows, 5).slice(0, 3)).toEqual(['Win@0', 'Ctrl@1.25', 'Alt@2.5']);
  expect(selection).toEqual({ row: 5, index: 1 });
});

test('a key moved into a gap goes a quarter unit alone', () => {
  const { keyRows } = moveKey(createKeyRows({ bottomRow: 'BLOCKER' }), { row: 5, index: 0 }, 1);
  expect(describeRow(keyRows, 5).slice(0, 2)).toEqual(['Ctrl@0.25', 'Alt@2.5']);
});

test('a key added in a narrow gap pushes later keys aside', () => {
  const keyRows = createKeyRows({ layout: '65', bottomRow: 'BLOCKER' });
  const slot = listKeySlots(keyRows).find(({ row }) => row === 5);
  expect(describeRow(addKey(keyRows, slot).keyRows, 5).slice(-4)).toEqual([
    'Fn@12.5',
    'Left@13.5',
    'Down@14.5',
    'Right@15.5',
  ]);
});

test('a bar splits into two bars', () => {
  expect(
    describeRow(splitKey(createKeyRows(), { row: 5, index: 3 }).keyRows, 5).slice(3, 6),
  ).toEqual(['Space@3.75', 'Space@7', 'Alt@10']);
});

test('a common change is offered only if its key is on the board', () => {
  expect(listCommonChanges(createKeyRows({ layout: '65' })).map(({ title }) => title)).toEqual([
    'Split Backspace',
    'Ctrl for Caps',
  ]);
});

test.each([
  [' 6,5 U', 6.5],
  ['10', 10],
  ['0.75', undefined],
  ['10.25', undefined],
  ['1.3', undefined],
  ['', undefined],
])('the width text "%s" gives %s', (widthU, expected) => {
  expect(keyFormSchema.safeParse({ label: 'X', shape: 'BAR', widthU }).data?.widthU).toBe(expected);
});

test.each([
  [0, false],
  [1, true],
  [150, true],
  [151, false],
])('a count of %d keys is allowed: %s', (keyCount, expected) => {
  expect(checkKeyCount(keyCount) === null).toBe(expected);
});

test.each([
  [{ profile: 'SA' }, []],
  [{ profile: 'CHERRY' }, ['North-facing switches']],
  [{ profile: 'SA', standard: 'ISO' }, ['National legends']],
  [{ stem: 'CHOC' }, ['Choc spacing']],
])('a board with %j has the visual checks %j', (overrides, expected) => {
  expect(
    listVisualChecks(computeFit(buildKeyboard(overrides), [], 0.5)).map(({ title }) => title),
  ).toEqual(expected);
});
