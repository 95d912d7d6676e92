/** Builds both release bundles to Hermes bytecode, and checks their contents and size. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_MODULE = /^(dev|test)\/|^src\/.*\.test\.tsx?$/;
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Builds as the native release builds do, and returns the problems found. */
function checkBundle(platform: string, outputDirectory: string): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const bytecodePath = `${bundlePath}.hbc`;
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('react-native', [
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);
  // The native builds move debug information to a source map too.
  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of bytecode`);

  const problems = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(modulePath => DEVELOPMENT_MODULE.test(modulePath))
    .map(modulePath => `The ${platform} release bundle contains ${modulePath}`);
  if (size > MAX_BYTECODE_BYTES) {
    problems.push(`The ${platform} bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'orlio-bundles-'));
try {
  for (const problem of ['android', 'ios'].flatMap(platform =>
    checkBundle(platform, outputDirectory),
  )) {
    console.error(problem);
    process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
