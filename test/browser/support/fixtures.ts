import { test as base, expect } from '@playwright/test';
import { localKakao } from '../../../dev/localKakao';
import { releaseFiles } from '../../../dev/preview/release';
import { servePreview } from '../../../dev/preview/site';
import { startTestServer } from '../../support/server';
import { Phone } from './phone';

export { expect };

export const test = base.extend({
  /** The real server on a database of its own, shared by one worker's tests. */
  server: [
    // Playwright reads a fixture's dependencies from this pattern, so it must be one.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startTestServer({ kakao: localKakao });
      const preview = await servePreview(releaseFiles, server.url);
      await use({ ...server, previewUrl: preview.url });
      await Promise.all([preview.stop(), server.stop()]);
    },
    { scope: 'worker' },
  ],

  /** Not yet started: call `phone.start(session?)`. Any uncaught error on it fails the test. */
  async phone({ page, server }, use) {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await use(new Phone(page, server));
    expect(errors).toEqual([]);
  },

  async secondPhone({ browser, server }, use) {
    const context = await browser.newContext();
    await use(new Phone(await context.newPage(), server));
    await context.close();
  },
});
