import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import lyrics from '@hansojeol/lyrics/package.json' with { type: 'json' };
import server from './package.json' with { type: 'json' };
import { clientBuild } from './src/editor/desk/clientBuild';

// The workspace packages are TypeScript source, so they are compiled in; the rest stay installed.
const external = Object.keys({ ...server.dependencies, ...lyrics.dependencies }).filter(
  name => !name.startsWith('@hansojeol/'),
);

await rm(new URL('dist', import.meta.url), { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: [
    'src/main.ts',
    'src/migrate.ts',
    { in: 'src/editor/worker/main.ts', out: 'worker' },
    { in: 'src/cards/worker/main.ts', out: 'imageWorker' },
  ],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external,
});
await build(clientBuild);
