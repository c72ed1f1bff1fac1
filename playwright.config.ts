import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const screens = (viewport: typeof PHONE, colorScheme: 'light' | 'dark', textScale?: number) => ({
  name: `screens-${viewport.width}-${textScale ? 'large' : colorScheme}`,
  testDir: 'test/screenshots',
  metadata: { textScale },
  use: { viewport, colorScheme, deviceScaleFactor: 2 },
});

export default defineConfig({
  globalSetup: './test/browser/support/buildPreview.ts',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: PHONE,
    locale: 'ko-KR',
    timezoneId: 'Asia/Seoul',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    // The tour that takes the screenshots also scans every screen for accessibility.
    { name: 'browser', testDir: 'test', testMatch: ['browser/*.spec.ts', 'screenshots/*.spec.ts'] },
    screens(PHONE, 'light'),
    screens(PHONE, 'dark'),
    screens(SMALL_PHONE, 'light'),
    screens(SMALL_PHONE, 'dark'),
    screens(SMALL_PHONE, 'light', 1.3),
  ],
});
