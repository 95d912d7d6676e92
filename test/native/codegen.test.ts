import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readText, runReactNativeCli } from './projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/orlio/app';
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'orlio-codegen-'));
const iosOutputDirectory = `${outputDirectory}/build/generated/ios/ReactCodegen`;

/** Returns the sorted matches of `pattern`, each as its capture groups joined by a space. */
function listMatches(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map(match => match.slice(1).join(' ')).sort();
}

beforeAll(() => {
  runReactNativeCli('codegen', '--platform', 'all', '--outputPath', outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the Kotlin module overrides every generated method', () => {
  const specification = readText(
    `${outputDirectory}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativePassBillingSpec.java`,
  );
  const implementation = readText(`${KOTLIN_DIRECTORY}/billing/PassBillingModule.kt`);
  const expectedMethods = listMatches(specification, /abstract void (\w+)\(\w+ (\w+)/g);

  expect(expectedMethods).toHaveLength(6);
  expect(listMatches(implementation, /^ {2}override fun (\w+)\((\w+):/gm)).toEqual(expectedMethods);
});

test('the Android application registers the module', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain('+ PassBillingPackage()');
});

test('the Objective-C++ module implements every generated selector', () => {
  const selectorPattern = /- \(void\)(\w+):\(([^)]+)\)\w+\s+(resolve|reject):/g;
  const specification = readText(`${iosOutputDirectory}/OrlioSpecs/OrlioSpecs.h`);
  const expectedSelectors = listMatches(specification, selectorPattern);

  expect(expectedSelectors).toHaveLength(6);
  expect(listMatches(readText('ios/Orlio/PassBillingModule.mm'), selectorPattern)).toEqual(
    expectedSelectors,
  );
});

test('the iOS module providers include the module', () => {
  expect(readText(`${iosOutputDirectory}/RCTModuleProviders.mm`)).toContain(
    '@"NativePassBilling": @"PassBillingModule"',
  );
});
