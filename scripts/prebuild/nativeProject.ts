import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'app.config.ts', 'package.json', 'assets', 'plugins'];

export interface NativeProject {
  directory: string;
  manifest: AndroidConfig.Manifest.AndroidManifest['manifest'];
  application: AndroidConfig.Manifest.ManifestApplication;
  activity: AndroidConfig.Manifest.ManifestActivity;
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
}

export async function generateNativeProject(
  parentDirectory: string,
  target: 'handheld' | 'tv',
): Promise<NativeProject> {
  const directory = join(parentDirectory, target);
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, join(directory, input), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_TV: target === 'tv' ? '1' : '0' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(directory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const readPlist = (fileName: string): Record<string, unknown> => ({
    ...plist.parse(readFileSync(join(directory, 'ios/Beckon', fileName), 'utf8')),
  });
  return {
    directory,
    manifest: androidManifest.manifest,
    application: AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest),
    activity: AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest),
    infoPlist: readPlist('Info.plist'),
    entitlements: readPlist('Beckon.entitlements'),
  };
}

/** Returns the sorted names, without their prefix, of the permissions that the app requests. */
export function getPermissionNames({ manifest }: NativeProject): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
    .sort();
}

export function getUsageDescriptionKeys({ infoPlist }: NativeProject): string[] {
  return Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
}

export function assertFileExists({ directory }: NativeProject, relativePath: string): void {
  assert.ok(existsSync(join(directory, relativePath)), `Prebuild did not create ${relativePath}`);
}

export function assertFileContains(
  { directory }: NativeProject,
  relativePath: string,
  expectedText: string,
): void {
  const text = readFileSync(join(directory, relativePath), 'utf8');
  assert.ok(text.includes(expectedText), `${relativePath} does not contain "${expectedText}"`);
}
