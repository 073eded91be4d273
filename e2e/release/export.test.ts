import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WORKER_ARGUMENTS } from '@ferngate/dev/expo';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { RELEASE_API_URL, runExpo } from './expo-cli';

const MAX_BUNDLE_BYTES = 6_500_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

let outputDirectory: string;

async function readJson(relativePath: string) {
  return JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8'));
}

async function readBundlePath(platform: string): Promise<string> {
  return (await readJson('metadata.json')).fileMetadata[platform].bundle;
}

/** Replaces the contents of `outputDirectory`. */
function exportApp(...args: string[]) {
  return runExpo(['export', '--output-dir', outputDirectory, ...WORKER_ARGUMENTS, ...args]);
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'ferngate-export-'));
});
afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe('the API address', () => {
  it.each([
    ['', 'EXPO_PUBLIC_API_URL is not set'],
    ['http://ferngate.example.org', 'EXPO_PUBLIC_API_URL must be an HTTPS address'],
  ])('stops the export when it is "%s"', async (apiUrl, expectedMessage) => {
    await expect(runExpo(['export', '--output-dir', outputDirectory], { apiUrl })).rejects.toThrow(
      expectedMessage
    );
  });
});

describe('the release export', () => {
  beforeAll(() => exportApp('--dump-assetmap'));

  it('holds three text fonts and one icon font', async () => {
    const assets = Object.values<{ name: string; type: string }>(await readJson('assetmap.json'));
    const fontNames = assets.filter((asset) => asset.type === 'ttf').map((asset) => asset.name);
    expect(fontNames.sort()).toEqual([
      'Fraunces_600SemiBold',
      'Inter_400Regular',
      'Inter_600SemiBold',
      'materialdesignicons-webfont',
    ]);
  });

  describe.each(['ios', 'android'])('for %s', (platform) => {
    let bundle: Buffer;

    beforeAll(async () => {
      bundle = await readFile(path.join(outputDirectory, await readBundlePath(platform)));
    });

    it('is Hermes bytecode', () => {
      expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_HEX);
    });

    it('is under 6.5 MB', () => {
      expect(bundle.length).toBeLessThan(MAX_BUNDLE_BYTES);
    });

    it('holds the API address', () => {
      expect(bundle.includes(RELEASE_API_URL)).toBe(true);
    });

    it('holds the compiled theme', () => {
      expect(bundle.includes('--muted-foreground')).toBe(true);
    });
  });

  // Only a source map names the files. The app has no platform-specific files, so one map is enough.
  describe('with a source map', () => {
    beforeAll(() => exportApp('--source-maps', '--platform', 'android'));

    it('takes source from domain/ and frontend/, and nothing from dev/', async () => {
      const sourcePaths: string[] = (await readJson(`${await readBundlePath('android')}.map`))
        .sources;
      const directories = sourcePaths
        .filter((sourcePath) => sourcePath.startsWith('/') && !sourcePath.includes('node_modules'))
        .map((sourcePath) => sourcePath.split('/')[1]);
      expect(new Set(directories)).toEqual(new Set(['domain', 'frontend']));
    });
  });
});
