import { XcodeProject } from '@bacons/xcode';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { fileExists, readPlist, readText, REPOSITORY_ROOT } from './projectFiles';

const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'ja'];
const USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'];

const info = readPlist('ios/Orlio/Info.plist');
const project = XcodeProject.open(
  path.join(REPOSITORY_ROOT, 'ios/Orlio.xcodeproj/project.pbxproj'),
);
const target = project.rootObject.getMainAppTarget('ios')!;
const sourceFiles = target.getSourcesBuildPhase().props.files.map(file => file.props.fileRef);
const resourceFiles = target.getResourcesBuildPhase().props.files.map(file => file.props.fileRef);

function getBuildSettings(configurationName: string) {
  const configurations = target.props.buildConfigurationList.props.buildConfigurations;
  return configurations.find(({ props }) => props.name === configurationName)!.props.buildSettings;
}

test('declares usage texts for the camera and when-in-use location only', () => {
  expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual(USAGE_KEYS);
});

test('compiles permission handlers for the camera and when-in-use location only', () => {
  expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera', 'LocationWhenInUse'])");
});

test.each(LANGUAGES)('bundles the usage texts in %s', language => {
  const filePath = `Orlio/${language}.lproj/InfoPlist.strings`;
  const entries = readText(`ios/${filePath}`).matchAll(/^"(\w+)" = "[^"]+";$/gm);

  expect([...entries].map(entry => entry[1])).toEqual(USAGE_KEYS);
  expect(readText('ios/Orlio.xcodeproj/project.pbxproj')).toContain(filePath);
});

test('has no background mode', () => {
  expect(info).not.toHaveProperty('UIBackgroundModes');
});

test('has no App Transport Security exception', () => {
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
  expect(info).toHaveProperty(
    'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication',
    [expect.objectContaining({ UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' })],
  );
});

test('is locked to portrait', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
});

test.each(['Debug', 'Release'])('%s has the bundle id and the version of package.json', name => {
  expect(getBuildSettings(name)).toMatchObject({
    PRODUCT_BUNDLE_IDENTIFIER: 'com.orlio.app',
    MARKETING_VERSION: version,
  });
});

test('only Debug overrides the entry file', () => {
  expect(getBuildSettings('Debug')).toHaveProperty('ENTRY_FILE', 'dev/phone/index.js');
  expect(getBuildSettings('Release')).not.toHaveProperty('ENTRY_FILE');
});

test('checks the release settings before compiling', () => {
  const phaseNames = target.props.buildPhases.map(phase => phase.getDisplayName());

  expect(phaseNames.slice(1, 3)).toEqual(['Check release settings', 'SourcesBuildPhase']);
});

test('compiles every source file', () => {
  const fileNames = readdirSync(path.join(REPOSITORY_ROOT, 'ios/Orlio'));

  expect(sourceFiles.map(file => file.getDisplayName()).sort()).toEqual(
    fileNames.filter(name => /\.(swift|mm)$/.test(name)).sort(),
  );
});

test('refers to no missing file', () => {
  const filePaths = [...sourceFiles, ...resourceFiles].flatMap(file => file.props.path ?? []);

  expect(filePaths.filter(filePath => !fileExists(`ios/${filePath}`))).toEqual([]);
});

test('bundles and registers every font', () => {
  const fileNames = readdirSync(path.join(REPOSITORY_ROOT, 'assets/fonts'));

  expect(info.UIAppFonts).toEqual(fileNames.filter(name => name.endsWith('.ttf')));
  expect(resourceFiles.map(file => file.getDisplayName())).toEqual(
    expect.arrayContaining(fileNames),
  );
});

test('bundles a privacy manifest that declares the install id and no tracking', () => {
  const manifest = readPlist('ios/Orlio/PrivacyInfo.xcprivacy');

  expect(resourceFiles.map(file => file.getDisplayName())).toContain('PrivacyInfo.xcprivacy');
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeDeviceID' }),
  );
});

test('excludes documents and application support from backups', () => {
  expect(readText('ios/Orlio/AppDelegate.swift')).toMatch(
    /isExcludedFromBackup = true[^}]+\.documentDirectory, \.applicationSupportDirectory/,
  );
});

test('the app icon is 1024 pixels wide and has no alpha channel', () => {
  const png = readFileSync(
    path.join(REPOSITORY_ROOT, 'ios/Orlio/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );
  const rgbColorType = 2;

  expect({ width: png.readUInt32BE(16), colorType: png.readUInt8(25) }).toEqual({
    width: 1024,
    colorType: rgbColorType,
  });
});

test('the launch screen uses assets of the catalog', () => {
  const { UIColorName: colorName, UIImageName: imageName } = info.UILaunchScreen;

  expect(fileExists(`ios/Orlio/Images.xcassets/${colorName}.colorset`)).toBe(true);
  expect(fileExists(`ios/Orlio/Images.xcassets/${imageName}.imageset`)).toBe(true);
});
