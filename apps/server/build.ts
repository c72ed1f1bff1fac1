import { rm } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { clientBuild } from './src/editor/desk/clientBuild';

const outputDirectory = join(import.meta.dirname, 'dist');

/**
 * Workspace packages are TypeScript and get bundled; installed packages stay external. They are
 * imported by path, because a name does not resolve from dist/ to a dependency that npm installed
 * under another workspace, such as packages/lyrics/node_modules/iconv-lite.
 */
const externalPackages: Plugin = {
  name: 'external-packages',
  setup({ onResolve, resolve }) {
    onResolve({ filter: /^[^./]/ }, async ({ path, kind, resolveDir, pluginData }) => {
      if (pluginData?.isResolving || /^(node:|@hansojeol\/)/.test(path)) return;
      const resolved = await resolve(path, { kind, resolveDir, pluginData: { isResolving: true } });
      if (resolved.errors.length > 0) return resolved;
      return { path: relative(outputDirectory, resolved.path), external: true };
    });
  },
};

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: './src/main.ts',
    migrate: './src/migrate.ts',
    worker: './src/editor/worker/main.ts',
    imageWorker: './src/cards/worker/main.ts',
  },
  outdir: outputDirectory,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // Drops esbuild's default `module` condition, so that packages resolve as they do in Node.
  conditions: [],
  sourcemap: true,
  plugins: [externalPackages],
});
await build(clientBuild);
