import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FRONTEND_DIRECTORY, runExpo } from './expo-cli';

const PREBUILD_INPUTS = ['app.config.ts', 'base.config.ts', 'package.json', 'assets'];

let projectDirectory: string;

function readOutput(relativePath: string) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

// Prebuild rewrites package.json, so it runs on a copy, from which node_modules still resolves.
beforeAll(async () => {
  const cacheDirectory = path.join(FRONTEND_DIRECTORY, '.cache');
  await mkdir(cacheDirectory, { recursive: true });
  projectDirectory = await mkdtemp(path.join(cacheDirectory, 'prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(FRONTEND_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
});
afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('the Android manifest', () => {
  let manifest: string;

  beforeAll(async () => {
    manifest = await readOutput('android/app/src/main/AndroidManifest.xml');
  });

  it('asks the user for foreground location and nothing else', () => {
    const permissions = [...manifest.matchAll(/<uses-permission [^>]*name="([^"]+)"[^>]*>/g)]
      .filter(([element]) => !element.includes('tools:node="remove"'))
      .map(([, name]) => name);
    expect(permissions.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      // Android grants these two without asking.
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('registers the ferngate scheme', () => {
    expect(manifest).toContain('<data android:scheme="ferngate"/>');
  });
});

describe('the iOS Info.plist', () => {
  let infoPlist: string;

  beforeAll(async () => {
    infoPlist = await readOutput('ios/Ferngate/Info.plist');
  });

  it('asks the user for foreground location and nothing else', () => {
    expect(infoPlist.match(/\w+UsageDescription/g)).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('gives the app’s own reason for it', () => {
    expect(infoPlist).toContain('Ferngate uses your location to find nature near you');
  });

  it('registers the ferngate scheme', () => {
    expect(infoPlist).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>ferngate</);
  });
});
