import { SAMPLE_COLLECTION } from '@/dev/sampleCollection';

import { buildKeyboard, buildSet, buildShopProgress, KITS_104 } from '../../support/builders';
import {
  choosePhoto,
  fillField,
  getCenter,
  locatePhotoPoint,
  startDrag,
  getByRole,
  getText,
  openApp,
  pressButton,
  selectRadio,
  selectTab,
  tapAdjustedKey,
  tapKey,
  toggleSwitch,
} from './actions';

const [COMMUTER] = SAMPLE_COLLECTION.keyboards;
const LONG_NAME = 'Mémé’s Wonderfully Overlong Écritoire 65';
const LONG_NAMES_COLLECTION = {
  keyboards: [
    buildKeyboard({
      name: LONG_NAME,
      layout: '65',
      bottomRow: 'SPLIT',
      profile: 'LOW_PROFILE',
      stem: 'TOPRE',
    }),
  ],
  sets: [
    buildSet(LONG_NAME, [...KITS_104, 'FORTIES', 'SPLIT_SPACE'], {
      id: 'long',
      profile: 'LOW_PROFILE',
      stem: 'TOPRE',
    }),
    buildSet('W'.repeat(40), KITS_104, { stem: 'TOPRE' }),
  ],
};

const visitPath = (path) => (page) => page.goto(path);
const visitSample = (path) => visitPath(`${path}?scenario=sample`);
const visitWith = (path, collection) => (page) => openApp(page, path, collection);
const clickButton = (name) => (page) => pressButton(page, name);
const clickTab = (name) => (page) => selectTab(page, name);
const clickSwitch = (name) => (page) => toggleSwitch(page, name);
const typeText = (name, text) => (page) => fillField(page, name, text);
const scrollToText = (text) => (page) =>
  getText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView());

const tickSteps = (count) => async (page) => {
  for (let index = 0; index < count; index++) {
    await page
      .getByRole('checkbox', { checked: false })
      .evaluateAll((steps) =>
        steps
          .sort(
            (left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y,
          )[0]
          .click(),
      );
    await page.waitForTimeout(250);
  }
};

/** Every screen and state, as the steps that reach it. Used for axe checks and screenshots. */
export const SCREEN_STATES = {
  'home-empty': [visitPath('/')],
  home: [visitSample('/')],
  'home-long-names': [visitWith('/', LONG_NAMES_COLLECTION)],
  'keyboard-editor': [visitPath('/keyboard/new')],
  'keyboard-editor-split': [
    visitPath('/keyboard/new'),
    (page) => selectRadio(page, 'Split'),
    scrollToText('Bottom row'),
  ],
  'keyboard-editor-profile': [visitSample('/keyboard/office/edit'), scrollToText('Stem')],
  'keyboard-editor-limit': [
    visitPath('/keyboard/new?scenario=largest'),
    typeText('Name', 'board 1'),
  ],
  'keyboard-editor-delete': [visitSample('/keyboard/desk/edit'), clickButton('Delete keyboard')],
  adjust: [visitSample('/keyboard/desk/edit'), clickButton('Adjust keys')],
  'adjust-key': [
    visitSample('/keyboard/office/edit'),
    clickButton('Adjust keys'),
    clickButton('Split right Shift'),
    (page) => tapAdjustedKey(page, 5, 5.5, 6.25),
  ],
  'fit-check-by-eye': [
    visitWith('/keyboard/board', {
      keyboards: [buildKeyboard({ standard: 'ISO' })],
      sets: [buildSet('Olive', [...KITS_104, 'ISO'])],
    }),
    clickButton('Check by eye'),
    scrollToText('National legends'),
  ],
  'sets-empty': [visitPath('/sets')],
  sets: [visitSample('/sets')],
  'sets-largest': [
    visitPath('/sets?scenario=largest'),
    clickSwitch('Slate 1'),
    clickButton('Reorder Fern 2'),
  ],
  'sets-long-names': [visitWith('/sets', LONG_NAMES_COLLECTION)],
  'set-editor': [visitSample('/set/new')],
  'set-editor-kits': [visitSample('/set/olive'), scrollToText('Kits')],
  'set-editor-caps': [visitSample('/set/olive'), scrollToText('Caps')],
  'set-editor-cap-sheet': [visitSample('/set/olive'), clickButton('Tab, 1.5U, top row')],
  fit: [visitSample('/keyboard/commuter')],
  'fit-toggled': [visitSample('/keyboard/commuter'), clickSwitch('Signal mods')],
  'fit-no-sets': [visitWith('/keyboard/board', { keyboards: [buildKeyboard()] })],
  'fit-all-off': [visitSample('/keyboard/desk'), clickButton('All off')],
  'fit-problems': [visitSample('/keyboard/commuter'), clickTab(/^Problems/)],
  'fit-spares': [visitSample('/keyboard/desk'), clickTab(/^Spares/)],
  'fit-key-neighbour': [
    visitSample('/keyboard/commuter'),
    clickSwitch('Milk tea'),
    (page) => tapKey(page, COMMUTER, 'PgDn'),
  ],
  'fit-key-missing': [visitSample('/keyboard/commuter'), (page) => tapKey(page, COMMUTER, 'Space')],
  'fit-zoomed': [visitSample('/keyboard/office'), clickButton('Zoom in')],
  'fit-alone': [visitSample('/keyboard/ledger'), clickButton('Try alone: Olive')],
  'fit-highlight': [
    visitSample('/keyboard/commuter'),
    clickSwitch('Signal mods'),
    clickButton('Show caps of Signal mods'),
  ],
  'fit-colours': [
    visitSample('/keyboard/commuter'),
    clickSwitch('Signal mods'),
    clickTab('Colours'),
  ],
  'fit-largest': [visitPath('/keyboard/board-1?scenario=largest')],
  'fit-long-names': [visitWith('/keyboard/board', LONG_NAMES_COLLECTION)],
  advisor: [visitSample('/keyboard/office/advisor')],
  'advisor-free-fixes': [visitSample('/keyboard/commuter/advisor')],
  'advisor-partial': [visitSample('/keyboard/ledger/advisor'), scrollToText('Kits to add')],
  'advisor-bought': [
    visitSample('/keyboard/commuter/advisor'),
    (page) => getByRole(page, 'button', 'I bought this').first().click(),
  ],
  'advisor-complete': [visitSample('/keyboard/desk/advisor')],
  'advisor-stand-ins': [
    visitWith('/keyboard/board/advisor', {
      keyboards: [buildKeyboard({ layout: '65' })],
      sets: [buildSet('Olive', [...KITS_104, 'FORTIES'])],
    }),
  ],
  'pull-run': [visitSample('/keyboard/commuter/pull-run')],
  'pull-run-install': [visitSample('/keyboard/commuter/pull-run'), tickSteps(9)],
  'pull-run-finished': [visitSample('/keyboard/desk/pull-run'), tickSteps(16)],
  export: [visitSample('/keyboard/commuter/export')],
  'export-denied': [
    visitPath('/keyboard/desk/export?scenario=photos-denied'),
    clickButton('Save to Photos'),
  ],
  palette: [visitSample('/set/olive'), clickButton('Read palette')],
  'palette-photo': [
    visitSample('/set/ferry'),
    clickButton('Read palette'),
    (page) => choosePhoto(page, 'test/fixtures/keycaps.jpg'),
    async (page) =>
      startDrag(
        page,
        await getCenter(getByRole(page, 'img', 'Pin 3')),
        await locatePhotoPoint(page, 0.8, 0.62),
      ),
  ],
  'palette-denied': [
    visitPath('/set/olive?scenario=photos-denied'),
    clickButton('Read palette'),
    typeText('Alphas', 'cream'),
    clickButton('Save palette'),
  ],
  shop: [visitPath('/shop')],
  'shop-midway': [
    visitWith('/shop', { shopOrders: buildShopProgress(2) }),
    scrollToText('Indira Pell'),
  ],
  'shop-finished': [visitWith('/shop', { shopOrders: buildShopProgress(5) })],
  order: [visitWith('/order/5', { shopOrders: buildShopProgress(4) })],
  'order-hints': [visitWith('/order/2', { shopOrders: buildShopProgress(1) }), clickButton('Hint')],
  'order-advisor': [visitWith('/order/5/advisor', { shopOrders: buildShopProgress(4) })],
  'order-handed-over': [
    visitWith('/order/4', { shopOrders: buildShopProgress(3) }),
    ...['Advisor', 'Fetch from the back room', 'Back to the order', 'Hand it over'].map(
      clickButton,
    ),
  ],
  'order-locked': [visitPath('/order/3')],
  'error-not-found': [visitPath('/keyboard/deleted')],
  'error-load': [visitPath('/?scenario=storage-failing')],
  'error-not-saved': [
    visitPath('/sets?scenario=storage-failing'),
    clickButton('Retry'),
    clickSwitch('Olive'),
  ],
};

/** Runs `steps`, then waits until background results have stopped changing the page. */
export async function enterScreenState(page, steps) {
  for (const step of steps) {
    await step(page);
    await page.getByRole('heading').first().waitFor();
    await waitUntilStable(page);
  }
}

async function waitUntilStable(page) {
  let previousHtml;
  let html = await page.content();
  while (html !== previousHtml) {
    await page.waitForTimeout(300);
    previousHtml = html;
    html = await page.content();
  }
}
