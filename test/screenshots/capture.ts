import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { touchTarget } from '@hansojeol/design/tokens';
import { expect, test } from '@playwright/test';

const SETTLE_MS = 500;

// A browser has no system text size, so this enlarges each text as a phone's setting would.
function enlargeText(scale) {
  const texts = [
    ...globalThis.document.querySelectorAll(
      '[dir]:not([data-enlarged]), [dir] span:not([data-enlarged])',
    ),
  ];
  const sizes = texts.map(text => {
    const { fontSize, lineHeight } = globalThis.getComputedStyle(text);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    };
  });
  texts.forEach((text, index) => {
    Object.assign(text.style, sizes[index]);
    text.dataset.enlarged = '';
  });
}

// Words in a lyric line are as wide as their text, as links in a sentence are.
function smallTargets(least) {
  const pressable = ':is(button, input, [role=switch], [role=radio], [role=checkbox], [role=tab])';
  return [...globalThis.document.querySelectorAll(`#root ${pressable}`)]
    .filter(target => {
      const { width, height } = target.getBoundingClientRect();
      const isWord = target.closest('[role=group][aria-label*="번째 줄"]');
      return height > 0 && Math.round(isWord ? height : Math.min(width, height)) < least;
    })
    .map(target => target.ariaLabel ?? target.textContent);
}

export const expectThumbSizedTargets = async (page, name) =>
  expect.soft(await page.evaluate(smallTargets, touchTarget), `targets of ${name}`).toEqual([]);

async function scan(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
}

/** Under `npm run screens` this saves a picture of the page; under `npm test` it scans it. */
export async function capture(page, name, options = {}) {
  const { name: project, metadata } = test.info().project;
  await page.evaluate(() => globalThis.document.fonts.ready);
  if (metadata.textScale) await page.evaluate(enlargeText, metadata.textScale);
  await page.waitForTimeout(SETTLE_MS);
  if (!process.env.SCREENS_DIR) return scan(page, name);
  const file = `${name}.${project.replace('screens-', '')}.png`;
  await page.screenshot({ path: join(process.env.SCREENS_DIR, file), ...options });
}
