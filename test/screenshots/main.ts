import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const [folder, ...filters] = process.argv.slice(2);
if (!folder) {
  console.error('Name a folder: npm run screens -- DIR');
  process.exit(1);
}

const { status } = spawnSync('npx', ['playwright', 'test', '--project=screens-*', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, SCREENS_DIR: resolve(folder) },
});
process.exit(status ?? 1);
