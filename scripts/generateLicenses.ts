/** Writes src/generated/licenses.json: the licence of each bundled font and direct dependency. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const FONT_NAMES = ['Bricolage Grotesque', 'JetBrains Mono'];

interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

/** Joins hard-wrapped lines, so that the text wraps at the phone's width. */
function readParagraphs(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readFontLicense(name: string): LicenseEntry {
  const filePath = path.join(ROOT_DIRECTORY, 'assets/fonts', `${name.replace(' ', '')}-OFL.txt`);
  return { name, license: 'OFL-1.1', text: readParagraphs(filePath) };
}

function readPackageLicense(name: string): LicenseEntry {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as {
    license: string;
  };
  const fileName = readdirSync(directory)
    .sort()
    .find(entry => /^licen[cs]e/i.test(entry));
  // Some packages publish the licence's identifier without its text.
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : `https://spdx.org/licenses/${license}`;
  return { name, license, text };
}

const entries = [
  ...FONT_NAMES.map(readFontLicense),
  ...Object.keys(dependencies).map(readPackageLicense),
];
writeFileSync(
  path.join(ROOT_DIRECTORY, 'src/generated/licenses.json'),
  `${JSON.stringify(entries, null, 2)}\n`,
);
