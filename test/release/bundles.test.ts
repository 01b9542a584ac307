import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from './runExpo';

const outputDirectory = mkdtempSync(join(tmpdir(), 'capwright-export-'));
const readJson = (path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));

beforeAll(() => {
  runExpo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}, 900_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test.each(['ios', 'android'])(
  'the %s bundle holds the six layers and nothing from dev/ or test/',
  (platform) => {
    const { sources } = readJson(`${readJson('metadata.json').fileMetadata[platform].bundle}.map`);
    const topDirectories = sources
      .map((source) => /^\/([\w-]+)\//.exec(source)?.[1])
      .filter(Boolean);
    expect([...new Set(topDirectories)].sort()).toEqual([
      'app',
      'components',
      'database',
      'node_modules',
      'services',
      'stores',
      'types',
    ]);
  },
);
