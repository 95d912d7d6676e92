import { readText, readXml } from './projectFiles';

const RESOURCES = 'android/app/src/main/res';
const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');
const buildScript = readText('android/app/build.gradle');

function listPermissions(mergeRule?: string) {
  return (manifest['uses-permission'] as Record<string, string>[])
    .filter(permission => permission['tools:node'] === mergeRule)
    .map(permission => permission['android:name']);
}

test('requests only the network, camera, foreground location and billing', () => {
  expect(listPermissions()).toEqual([
    'android.permission.INTERNET',
    'android.permission.CAMERA',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'com.android.vending.BILLING',
  ]);
});

test.each([
  'ACCESS_BACKGROUND_LOCATION',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
])('removes %s from the merged manifest', name => {
  expect(listPermissions('remove')).toContain(`android.permission.${name}`);
});

test('disables backups', () => {
  expect(manifest.application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', section => {
  const rules = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`)['data-extraction-rules'];

  expect(rules[section].exclude).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain })),
  );
});

test("leaves cleartext traffic to React Native's placeholder, which is false in release", () => {
  expect(manifest.application['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
  expect(buildScript).not.toContain('usesCleartextTraffic');
});

test('is locked to portrait', () => {
  expect(manifest.application.activity['android:screenOrientation']).toBe('portrait');
});

test('draws edge to edge', () => {
  expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test.each(['foreground', 'monochrome'])('the adaptive icon has a %s layer', layer => {
  const icon = readXml(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)['adaptive-icon'];
  const drawablePath = icon[layer]['android:drawable'].slice(1);

  expect(readXml(`${RESOURCES}/${drawablePath}.xml`)).toHaveProperty('vector');
});

test('signs a release with the key from the environment', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
  expect(buildScript).toContain('storePassword System.getenv("ANDROID_KEYSTORE_PASSWORD")');
});

test('checks the settings before a release build', () => {
  expect(buildScript).toMatch(/"preReleaseBuild".*dependsOn checkReleaseSettings/);
});

test('takes the Maps key from react-native-config', () => {
  expect(manifest.application['meta-data']['android:value']).toBe('${googleMapsApiKey}');
  expect(buildScript).toMatch(/"googleMapsApiKey"\] = project\.env\.get\("GOOGLE_MAPS_API_KEY"\)/);
});

test('pins one version of play-services-location for both libraries', () => {
  const matches = readText('android/build.gradle').matchAll(/layServicesLocationVersion = "(.+)"/g);

  expect([...matches].map(match => match[1])).toEqual(['21.3.0', '21.3.0']);
});

test('a debug build loads the development entry', () => {
  const source = readText('android/app/src/main/java/com/orlio/app/MainApplication.kt');

  expect(source).toContain('jsMainModulePath = "dev/phone/index"');
});
