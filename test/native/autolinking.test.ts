import { dependencies } from '../../package.json';
import { fileExists, readXml, runReactNativeCli } from './projectFiles';

interface LinkedLibrary {
  name: string;
  platforms: { android: { sourceDir: string } | null; ios: object | null };
}

const config = JSON.parse(runReactNativeCli('config'));
const libraries = Object.values<LinkedLibrary>(config.dependencies);

test('finds the Android application id', () => {
  expect(config.project.android.applicationId).toBe('com.orlio.app');
});

test('links every dependency with native code on both platforms', () => {
  const expectedNames = Object.keys(dependencies).filter(
    name =>
      fileExists(`node_modules/${name}/android/build.gradle`) ||
      fileExists(`node_modules/${name}/android/build.gradle.kts`),
  );
  const linkedNames = libraries
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);

  expect(linkedNames.sort()).toEqual(expectedNames.sort());
});

test('libraries merge in no permission beyond network state and vibration', () => {
  const permissionNames = libraries
    .map(({ platforms }) => `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`)
    .filter(fileExists)
    .flatMap(manifestPath => readXml(manifestPath).manifest['uses-permission'] ?? [])
    .map(permission => permission['android:name']);

  expect(new Set(permissionNames)).toEqual(
    new Set([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.VIBRATE',
    ]),
  );
});
