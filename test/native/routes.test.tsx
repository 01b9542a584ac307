import { readdirSync, readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { SAMPLE_COLLECTION } from '@/dev/sampleCollection';
import { DeviceProvider } from '@/stores/deviceContext';

import { createMemoryStorage } from '../standIns/memoryStorage';
import { createStoredEntries } from '../support/storedEntries';

jest.mock('react-native-keyboard-controller', () => {
  const libraryMock = jest.requireActual('react-native-keyboard-controller/jest');
  // FlashList cannot take a class. Like the real component, a memo is an object.
  const { memo } = jest.requireActual('react');
  return { ...libraryMock, KeyboardAwareScrollView: memo(libraryMock.KeyboardAwareScrollView) };
});

// expo-router's test helpers install a Reanimated mock that lacks hooks which the app uses.
jest.dontMock('react-native-reanimated');

const HEADINGS_BY_PATH = {
  '/': 'Capwright',
  '/sets': 'Sets',
  '/shop': 'Quill & Platen',
  '/keyboard/new': 'New keyboard',
  '/keyboard/commuter': '7 keys missing',
  '/keyboard/commuter/edit': 'Edit keyboard',
  '/keyboard/commuter/advisor': 'Kits to add',
  '/keyboard/commuter/pull-run': 'Pull run',
  '/keyboard/commuter/export': 'Export',
  '/set/olive': 'Edit set',
  '/set/olive/palette': 'Palette',
  '/order/1': 'Order No. 1',
  '/order/1/advisor': 'Free fixes',
  '/nowhere': 'Page not found',
};

async function createDevice() {
  return {
    storage: createMemoryStorage(await createStoredEntries(SAMPLE_COLLECTION)),
    photos: {
      requestAccess: async () => 'granted',
      pickPhoto: async () => ({ status: 'picked', pngBytes: readFileSync('assets/icon.png') }),
    },
    playHaptic: noop,
    announceMessage: noop,
    hideSplashScreen: noop,
    keepScreenAwake: () => noop,
  };
}

/** Reports a phone-sized layout to every measuring view, then runs the background tasks. */
async function layOutScreen() {
  for (let pass = 0; pass < 3; pass++) {
    await act(async () => {
      for (const view of screen.UNSAFE_root.findAll(
        (node) => node.type === 'View' && node.props.onLayout,
      )) {
        view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 700 } } });
      }
    });
    await act(() => jest.advanceTimersByTimeAsync(300));
  }
}

async function renderPath(path) {
  const device = await createDevice();
  renderRouter('app', {
    initialUrl: path,
    wrapper: ({ children }) => <DeviceProvider value={device}>{children}</DeviceProvider>,
  });
  await layOutScreen();
}

function performAccessibilityAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  return layOutScreen();
}

beforeEach(() => {
  const fontBytes = readFileSync(
    'node_modules/@expo-google-fonts/overpass/700Bold/Overpass_700Bold.ttf',
  );
  jest.spyOn(Skia.Data, 'fromURI').mockImplementation(async () => Skia.Data.fromBytes(fontBytes));
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});

test('every route file has a path in this test', () => {
  const routeFiles = readdirSync('app', { recursive: true }).filter((path) =>
    /(?<!_layout)\.tsx$/.test(path),
  );
  expect(Object.keys(HEADINGS_BY_PATH)).toHaveLength(routeFiles.length);
});

test.each(Object.entries(HEADINGS_BY_PATH))('%s renders', async (path, heading) => {
  await renderPath(path);
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('a picked photo renders its five pins', async () => {
  await renderPath('/set/olive/palette');
  fireEvent.press(screen.getByLabelText('Choose photo'));
  await layOutScreen();
  expect(screen.getAllByLabelText(/^Pin \d$/)).toHaveLength(5);
});

test('a screen reader can adjust the slack', async () => {
  await renderPath('/keyboard/desk');
  await performAccessibilityAction('Height slack', 'increment');
  expect(screen.getByText('±0.6 mm')).toBeOnTheScreen();
});

test('a screen reader can move a set down', async () => {
  await renderPath('/sets');
  await performAccessibilityAction('Reorder Olive', 'moveDown');
  expect(screen.getAllByRole('switch')[1]).toHaveAccessibleName('Olive');
});

test('going back from "Adjust keys" returns to the editor with the adjustment', async () => {
  await renderPath('/');
  for (const label of ['Add keyboard', 'Adjust keys', 'Split Backspace']) {
    fireEvent.press(screen.getByLabelText(label));
    await layOutScreen();
  }
  act(() => router.back());
  expect(screen.getByText('62 keys · Adjusted')).toBeOnTheScreen();
});
