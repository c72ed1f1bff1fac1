import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { only } from '../../apps/server/src/database/only';
import { workletsPlugin } from './workletsPlugin';

type BuildMode = 'development' | 'production';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.js'];

const getBuildOptions = (mode: BuildMode) =>
  ({
    entryPoints: [join(import.meta.dirname, 'page/main.tsx')],
    bundle: true,
    write: false,
    minify: mode === 'production',
    // The preview's one mapping: the same components, drawn by the browser's renderer.
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: [
      ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
      ...SOURCE_EXTENSIONS,
    ],
    loader: { '.js': 'jsx', '.png': 'dataurl' },
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx', jsxImportSource: 'nativewind' } },
    // The globals that React Native's libraries expect Metro to define.
    define: {
      global: 'globalThis',
      __DEV__: String(mode === 'development'),
      'process.env.NODE_ENV': JSON.stringify(mode),
      'process.env': '{}',
    },
    plugins: [workletsPlugin],
    logLevel: 'silent',
  }) satisfies BuildOptions;

/** Bundles the app with the preview's stand-ins. Rejects with esbuild's errors. */
export async function buildScript(mode: BuildMode): Promise<string> {
  const { outputFiles } = await build(getBuildOptions(mode));
  return only(outputFiles).text;
}
