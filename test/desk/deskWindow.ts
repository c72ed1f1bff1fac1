import { expect } from '@playwright/test';
import { grantEditor } from '../../apps/server/src/editor/access/editors';
import { fakeYouTube } from '../fakes/youtubeApi';

export const LAPTOP = { width: 1280, height: 800 };

/** The desk in one browser window, driven the way an editor would. */
export async function deskWindow(page, server) {
  const faults = [];
  page.on('pageerror', error => faults.push(error));
  page.on(
    'console',
    message => /Content Security/.test(message.text()) && faults.push(message.text()),
  );
  await fakeYouTube(page);

  const role = (kind, name) => page.getByRole(kind, { name, exact: typeof name === 'string' });
  const sees = text => expect(page.getByText(text).first()).toBeVisible();
  const click = (name, kind = 'button') => role(kind, name).first().click();
  const field = name => role('textbox', name);
  async function press(...keys) {
    for (const key of keys) await page.keyboard.press(key);
  }
  async function submit(name, text, key = 'Enter') {
    await field(name).fill(text);
    await press(key);
  }
  async function step(name) {
    const link = role('navigation', '작업 단계').getByRole('link', { name });
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'step');
  }

  return {
    page,
    /** Uncaught errors, and whatever the content security policy had to block. */
    faults,
    role,
    sees,
    click,
    field,
    press,
    submit,
    step,
    upload: (name, buffer) =>
      page.locator('[type=file]').setInputFiles({ name, mimeType: '', buffer }),
    isSaved: () => sees(/^저장됨$/),
    isAtWord: lemma => expect(field('기본형')).toHaveValue(lemma),

    async signIn(email, path = '/desk') {
      await grantEditor(server.db, email);
      if (path) await page.goto(server.url + path);
      await submit('이메일', email);
      await field('인증 코드').waitFor();
      await submit('인증 코드', server.codeFor(email));
      await sees('로그아웃');
    },

    async paste(lyrics) {
      await server.services.desk.worker.run('warmUp');
      await click('새 노래', 'link');
      await submit('가사', lyrics, 'Control+Enter');
      await expect(field('제목')).toBeFocused();
    },

    /** Starts the video, and presses the space bar at each of these moments in it. */
    async stampAt(...seconds) {
      await expect(role('button', '영상 재생')).toBeEnabled();
      await press('Space');
      for (const moment of seconds) {
        await page.evaluate(to => (globalThis.player.seconds = to), moment);
        await press('Space');
      }
    },
  };
}
