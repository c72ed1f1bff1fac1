import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    maxWorkers: '100%',
    // Files in one worker share the loaded modules, so a test must restore any global it changes.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
