import { buildRelease } from '../../../dev/preview/release';

// Minifying is slow and affects only timings, which no test checks.
export default () => buildRelease({ minify: false });
