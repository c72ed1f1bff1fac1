/** Builds, checks and compiles the release JavaScript of both phones, with no phone SDK. */
import { stat } from 'node:fs/promises';
import { relative } from 'node:path';
import { faultsOf, type Platform, PLATFORMS, ROOT } from './faults';
import { buildBundle, compileBundle, readAutolinked } from './tools';

async function compile(platform: Platform) {
  const bytecode = await compileBundle(platform);
  if (!bytecode)
    return `${platform}: checked but not compiled, as Hermes has no compiler for this computer`;
  const { size } = await stat(bytecode);
  return `${platform}: ${relative(ROOT, bytecode)}, ${(size / 1e6).toFixed(1)} MB`;
}

try {
  const autolinked = await readAutolinked();
  // In turn: loading Metro's configuration empties the styles that NativeWind wrote for the other.
  for (const platform of PLATFORMS) {
    console.error(`Bundling for ${platform}…`);
    const faults = faultsOf(await buildBundle(platform), autolinked);
    if (faults.length > 0) throw new Error(`The ${platform} bundle ${faults.join(', and ')}.`);
  }
  console.error('Compiling with Hermes…');
  console.log((await Promise.all(PLATFORMS.map(compile))).join('\n'));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
