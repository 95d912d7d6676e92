import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { REPOSITORY_ROOT } from './projectFiles';

const directory = mkdtempSync(path.join(tmpdir(), 'orlio-release-'));
const URL_LINE = 'API_BASE_URL=https://api.example.com';
const KEY_LINE = 'GOOGLE_MAPS_API_KEY=test-key';

function runCheck(settingsPath: string) {
  return spawnSync(process.execPath, ['scripts/checkReleaseSettings.js'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ENVFILE: settingsPath },
    encoding: 'utf8',
  });
}

function checkSettings(lines: string[]) {
  const settingsPath = path.join(directory, 'settings.env');
  writeFileSync(settingsPath, lines.join('\n'));
  return runCheck(settingsPath);
}

afterAll(() => rmSync(directory, { recursive: true }));

test.each([
  [[URL_LINE, KEY_LINE]],
  [['# production', 'export API_BASE_URL = "https://api.example.com/v1"', '', KEY_LINE]],
])('accepts %j', lines => {
  expect(checkSettings(lines)).toMatchObject({ status: 0, stderr: '' });
});

test.each([
  [[KEY_LINE], 'API_BASE_URL'],
  [['API_BASE_URL=http://api.example.com', KEY_LINE], 'API_BASE_URL'],
  [[`${URL_LINE} # production`, KEY_LINE], 'API_BASE_URL'],
  [[URL_LINE], 'GOOGLE_MAPS_API_KEY'],
  [[URL_LINE, 'GOOGLE_MAPS_API_KEY='], 'GOOGLE_MAPS_API_KEY'],
  [[URL_LINE, KEY_LINE, 'LLM_API_KEY=secret'], 'LLM_API_KEY'],
])('rejects %j and names %s', (lines, expectedName) => {
  expect(checkSettings(lines)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedName),
  });
});

test('rejects a missing file', () => {
  expect(runCheck(path.join(directory, 'missing.env')).status).toBe(1);
});
