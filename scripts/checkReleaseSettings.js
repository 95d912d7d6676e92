/**
 * Fails a release build whose react-native-config file is incomplete. Gradle and Xcode run it from
 * the repository root with plain Node.js. `ENVFILE` names the file, as in react-native-config.
 */
const { existsSync, readFileSync } = require('node:fs');

const SETTING_NAMES = ['API_BASE_URL', 'GOOGLE_MAPS_API_KEY'];

// react-native-config keeps a trailing comment in the value, unlike Node's `util.parseEnv`.
const ASSIGNMENT_PATTERN = /^\s*(?:export\s+)?([\w.-]+)\s*=\s*['"]?(.*?)['"]?\s*$/;

function readSettings(path) {
  const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n') : [];
  const matches = lines.map(line => ASSIGNMENT_PATTERN.exec(line)).filter(Boolean);
  return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
}

function findErrors(settings) {
  const errors = Object.keys(settings)
    .filter(name => !SETTING_NAMES.includes(name))
    .map(name => `${name} must be removed: every variable in this file is compiled into the app.`);
  const { API_BASE_URL: apiBaseUrl = '', GOOGLE_MAPS_API_KEY: mapsApiKey = '' } = settings;
  if (!/^https:\/\/\S+$/.test(apiBaseUrl) || !URL.canParse(apiBaseUrl)) {
    errors.push(`API_BASE_URL must be an https:// URL, but is "${apiBaseUrl}".`);
  }
  if (!/^[\w-]+$/.test(mapsApiKey)) {
    errors.push('GOOGLE_MAPS_API_KEY must be set to a Google Maps Platform key.');
  }
  return errors;
}

const settingsPath = process.env.ENVFILE || '.env';
for (const error of findErrors(readSettings(settingsPath))) {
  // Xcode shows a line with the "error:" prefix as a build error.
  console.error(`error: ${settingsPath}: ${error}`);
  process.exitCode = 1;
}
