import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const REPEATED_ELEMENT_NAMES = ['uses-permission', 'uses-feature', 'exclude'];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => REPEATED_ELEMENT_NAMES.includes(name),
});

/** In this module, `filePath` is absolute or relative to the repository root. */
export function readText(filePath: string) {
  return readFileSync(path.resolve(REPOSITORY_ROOT, filePath), 'utf8');
}

export function fileExists(filePath: string) {
  return existsSync(path.resolve(REPOSITORY_ROOT, filePath));
}

export function readXml(filePath: string) {
  return xmlParser.parse(readText(filePath), true);
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

export function runReactNativeCli(...cliArguments: string[]) {
  const cliPath = path.join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
  });
}
