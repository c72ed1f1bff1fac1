import { execFile } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { type Autolinked, type Bundle, type Platform, ROOT } from './faults';

const MOBILE = join(ROOT, 'apps/mobile');
const OUTPUT = join(MOBILE, 'dist');

const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const run = promisify(execFile);
const cli = createRequire(join(MOBILE, 'package.json')).resolve('react-native/cli.js');
const reactNative = (...args: string[]) => run(process.execPath, [cli, ...args], { cwd: MOBILE });
const bundlePath = (platform: Platform) => join(OUTPUT, `${platform}.jsbundle`);

export async function readAutolinked(): Promise<Autolinked> {
  const { stdout } = await reactNative('config');
  return JSON.parse(stdout).dependencies;
}

export async function buildBundle(platform: Platform): Promise<Bundle> {
  const path = bundlePath(platform);
  await mkdir(OUTPUT, { recursive: true });
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also give Hermes unminified source.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
    // Left to itself, Metro uses one of two cores.
    `--max-workers=${availableParallelism()}`,
  );
  const { sources }: Pick<Bundle, 'sources'> = JSON.parse(await readFile(`${path}.map`, 'utf8'));
  return {
    platform,
    code: await readFile(path, 'utf8'),
    sources: sources.map(source => resolve(MOBILE, source)),
  };
}

/** The path of the bytecode, or null on a computer for which Hermes publishes no compiler. */
export async function compileBundle(platform: Platform): Promise<string | null> {
  const binary = HERMES_COMPILERS[`${process.platform}-${process.arch}`];
  if (!binary) return null;
  const compiler = createRequire(cli).resolve(`hermes-compiler/hermesc/${binary}`);
  const bytecode = join(OUTPUT, `${platform}.hbc`);
  await run(compiler, [
    '-O',
    '-w',
    '-emit-binary',
    '-max-diagnostic-width=80',
    '-out',
    bytecode,
    bundlePath(platform),
  ]);
  return bytecode;
}
