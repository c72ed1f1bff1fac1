import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { packagePath } from '../apps/server/src/packagePath';
import manifest from '../package.json' with { type: 'json' };

type Environment = Record<string, string | undefined>;

const run = promisify(execFile);

const LOCAL_SETTINGS = {
  PUBLIC_URL: 'http://127.0.0.1',
  MAIL_FROM: '한소절 <hello@hansojeol.test>',
  AUTH_SECRET: 'guards local data',
  PORT: '0',
};

// PGUSER, PGPASSWORD and the like complete DATABASE_URL. Nothing else is inherited.
const postgresSettings = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('PG')),
);

export const buildServer = () =>
  run(process.execPath, ['--import', 'tsx', packagePath('build.ts')]);

/** Runs a script of package.json through the shell, as npm does. */
export function runScript(script: 'start' | 'migrate', settings: Environment) {
  const child = spawn(manifest.scripts[script], {
    shell: true,
    cwd: new URL('..', import.meta.url),
    env: { PATH: dirname(process.execPath), ...postgresSettings, ...LOCAL_SETTINGS, ...settings },
  });
  const ended = Promise.all([once(child, 'close'), text(child.stderr)]).then(([, stderr]) => ({
    exitCode: child.exitCode,
    stderr,
  }));
  return { child, ended, log: createInterface(child.stdout) };
}

/** The production server in a process of its own, on loopback. Call `buildServer` first. */
export async function startBuiltServer(
  settings: Environment & Record<'DATABASE_URL' | 'SMTP_URL', string>,
) {
  const { child, ended, log } = runScript('start', settings);
  const first = await Promise.race([once(log, 'line'), ended]);
  if ('stderr' in first) throw new Error(`The server did not start: ${first.stderr}`);
  const { port, pid }: { port: number; pid: number } = JSON.parse(first[0]);
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { url: `http://127.0.0.1:${port}`, pid, log, stop };
}
