import { readFile } from 'node:fs/promises';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'esbuild';

/** A `worklet` directive, or an import of a library whose callbacks become worklets. */
const WORKLET_PATTERN = /['"](worklet|react-native-(reanimated|gesture-handler|worklets))['"]/;

const outputBySource = new Map<string, string>();

async function compileWorklets(source: string, filename: string) {
  const result = await transformAsync(source, {
    filename,
    configFile: false,
    babelrc: false,
    envName: 'production',
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  if (!result?.code) throw new Error(`Babel returned no code for ${filename}.`);
  return result.code;
}

/** Reanimated needs its Babel plugin. Babel is slow, so only files with worklets go through it. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  setup(build) {
    build.onLoad({ filter: /\.(js|tsx?)$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!WORKLET_PATTERN.test(source)) return undefined;
      const contents = outputBySource.get(source) ?? (await compileWorklets(source, path));
      outputBySource.set(source, contents);
      return { contents, loader: 'default' };
    });
  },
};
