import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '@townlane/dev/paths';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { dependencies } from '../../apps/mobile/package.json';
import { runExpoCommand } from './runExpoCommand';

let infoPlist;
let androidManifest;
let androidStyles;

/** The permissions that Gradle merges in from the manifests of the app's libraries. */
function listLibraryPermissions() {
  const permissionPattern = /<uses-permission\s[^>]*android:name="([^"]+)"/g;
  return Object.keys(dependencies)
    .map((name) =>
      path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(permissionPattern)])
    .map((match) => match[1]);
}

function listAndroidPermissions() {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of androidManifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

beforeAll(async () => {
  const config = JSON.parse(await runExpoCommand(['config', '--type', 'introspect', '--json']));
  const { ios, android } = config._internal.modResults;
  infoPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
  androidStyles = android.styles.resources.style;
});

describe('iOS', () => {
  it('states a purpose for each permission in use, and for no other', () => {
    const purposes = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Townlane uses/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Townlane uses/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Townlane uses/),
      // A build phase of expo-dev-launcher removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  it('opens townlane:// links', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'townlane',
    );
  });

  it('has an icon without an alpha channel', async () => {
    const metadata = await sharp(path.join(MOBILE_DIRECTORY, 'assets/icon.png')).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

describe('Android', () => {
  it('asks only for the permissions in use', () => {
    expect(listAndroidPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('gives the platform’s controls the accent colour', () => {
    const appTheme = androidStyles.find((style) => style.$.name === 'AppTheme');

    expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  });
});

describe('a release build', { timeout: 120_000 }, () => {
  it.each(['', 'http://api.townlane.example'])('fails with API_URL "%s"', async (apiUrl) => {
    await expect(runExpoCommand(['export'], { API_URL: apiUrl })).rejects.toThrow(
      `API_URL must be an https:// URL in a release build, received "${apiUrl}"`,
    );
  });
});
