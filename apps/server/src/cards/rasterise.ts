import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import type { ResvgRenderOptions } from '@resvg/resvg-js';
import { noop } from 'es-toolkit';

const { resolve } = createRequire(import.meta.url);

// Inline, so that it runs the same from source and from the build.
const PROGRAM = `
  const [library, options] = process.argv.slice(1);
  const { Resvg } = require(library);
  require('node:stream/consumers').buffer(process.stdin).then(svg => {
    process.stdout.write(new Resvg(svg, JSON.parse(options)).render().asPng());
  });
`;

/**
 * Draws a PNG in a process of its own, which starts up while the SVG is still being prepared.
 * V8 cannot see resvg's pixels, so in the server's process they pile up to hundreds of megabytes.
 */
export async function rasterise(svg: Promise<string>, options: ResvgRenderOptions) {
  const run = promisify(execFile)(
    process.execPath,
    ['--eval', PROGRAM, resolve('@resvg/resvg-js'), JSON.stringify(options)],
    { encoding: 'buffer', env: {}, maxBuffer: 16_000_000, timeout: 20_000 },
  );
  // A process that dies early breaks the pipe, but it is `run` that says why.
  const input = run.child.stdin?.on('error', noop);
  try {
    const [{ stdout }] = await Promise.all([run, svg.then(text => input?.end(text))]);
    return stdout;
  } finally {
    run.child.kill();
  }
}
