/** Starts the API, Metro and the browser preview. Ctrl-C, or the exit of one, stops all three. */
import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

function checkServerPackages(): void {
  const isInstalled =
    existsSync(PYTHON_PATH) && spawnSync(PYTHON_PATH, ['-c', 'import fastapi']).status === 0;
  if (!isInstalled) {
    console.error(
      "The server's packages are not installed. Run:\n" +
        '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
    );
    process.exit(1);
  }
}

/** Runs before the other processes start, so that its error message is the only output. */
function createDatabase(): void {
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.database', 'create'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

checkServerPackages();
createDatabase();

concurrently(
  [
    { name: 'api', command: '.venv/bin/python -m dev.serve', cwd: SERVER_DIRECTORY },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts --clearScreen false' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'cyan', 'magenta'] },
).result.catch(() => {
  process.exitCode = 1;
});
