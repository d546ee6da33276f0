import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { beforeAll, describe, expect, test } from 'vitest';

function resolvedConfig(mapsKey) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const json = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      GOOGLE_MAPS_API_KEY: mapsKey,
    },
    encoding: 'utf8',
  });
  const config = JSON.parse(json);
  const { ios, android } = config._internal.modResults;
  return { config, plist: ios.infoPlist, manifest: android.manifest.manifest };
}

describe('the resolved native config', () => {
  let native;
  beforeAll(() => {
    native = resolvedConfig('');
  });

  test('iOS asks for location while in use and for nothing else, in both languages', () => {
    const reasons = Object.keys(native.plist).filter((key) => key.endsWith('UsageDescription'));
    expect(reasons).toEqual(['NSLocationWhenInUseUsageDescription']);
    expect(native.plist.UIBackgroundModes ?? []).toEqual([]);
    expect(native.plist.NSLocationWhenInUseUsageDescription).toMatch(/^Your location is recorded only/);
    expect(native.config.locales.fr.ios.NSLocationWhenInUseUsageDescription).toMatch(/^Votre position/);
  });

  test('Android asks for foreground location only', () => {
    const asked = native.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.filter((name) => /LOCATION|FOREGROUND_SERVICE|ACTIVITY_RECOGNITION/.test(name)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
    ]);
  });

  test('Android keeps the app out of backups', () => {
    expect(native.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('the app is told whether it has a Maps key', () => {
    expect(native.config.extra.hasMapsKey).toBe(false);
    const keyed = resolvedConfig('sample-key');
    expect(keyed.config.extra.hasMapsKey).toBe(true);
    expect(keyed.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'sample-key' },
    });
  });
});
