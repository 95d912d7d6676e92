import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

const runFile = promisify(execFile);

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const VITE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/vite');
const VITE_CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mts');
const STARTUP_TIMEOUT_MS = 180_000;

type Cleanup = () => Promise<unknown>;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a process and resolves once it answers at `url`. */
async function startServer(
  url: string,
  command: string[],
  env: NodeJS.ProcessEnv,
  cleanups: Cleanup[],
) {
  const [executable = '', ...args] = command;
  const child = spawn(executable, args, { cwd: SERVER_DIRECTORY, env });
  const exit = once(child, 'close');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  cleanups.push(() => {
    child.kill();
    return exit;
  });

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (
    !(await fetch(url).then(
      response => response.ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null || Date.now() > deadline) {
      throw new Error(`"${command.join(' ')}" did not answer at ${url}:\n${output}`);
    }
    await delay(200);
  }
}

async function startApi(cleanups: Cleanup[]) {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///orlio');
  databaseUrl.pathname = `/orlio_e2e_${randomUUID().slice(0, 8)}`;
  // Without the developer's feed and model addresses, the server uses its stand-ins.
  const inheritedVariables = Object.entries(process.env).filter(
    ([name]) => !/^(LLM_|SMTP_|GEO|.*_FEED_URL$)/.test(name),
  );
  const env = { ...Object.fromEntries(inheritedVariables), DATABASE_URL: databaseUrl.href };
  cleanups.push(() =>
    runFile(PYTHON_PATH, ['-m', 'dev.database', 'drop'], { cwd: SERVER_DIRECTORY, env }),
  );

  const port = await findFreePort();
  const command = [PYTHON_PATH, '-m', 'dev.serve', '--port', String(port)];
  await startServer(`http://127.0.0.1:${port}/health`, command, env, cleanups);
  return port;
}

async function startPreview(cleanups: Cleanup[]) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'orlio-preview-'));
  cleanups.push(() => rm(outputDirectory, { recursive: true }));
  const env = { ...process.env, NODE_ENV: 'production' };
  const options = ['--config', VITE_CONFIG_PATH, '--outDir', outputDirectory];
  await runFile(VITE_PATH, ['build', '--minify', 'false', ...options], {
    cwd: PROJECT_DIRECTORY,
    env,
  });

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}/`;
  const command = [VITE_PATH, 'preview', '--host', '127.0.0.1', '--port', String(port), ...options];
  await startServer(url, command, env, cleanups);
  return url;
}

/** Starts the development server on a new database, and a build of the preview that uses it. */
export async function startStack() {
  const cleanups: Cleanup[] = [];
  async function stopStack() {
    for (const runCleanup of cleanups.reverse()) {
      await runCleanup();
    }
  }

  const startups = [startApi(cleanups), startPreview(cleanups)] as const;
  try {
    const [apiPort, previewUrl] = await Promise.all(startups);
    return { appUrl: `${previewUrl}?apiPort=${apiPort}`, stopStack };
  } catch (error) {
    await Promise.allSettled(startups);
    await stopStack();
    throw error;
  }
}
