import { expect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

/** The app preview in one browser profile, driven the way a learner would. */
export class Phone {
  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  /** Opens the app, already signed in if a session is given. */
  async start(session) {
    if (session) {
      await this.page.goto(`${this.server.previewUrl}/health`);
      await this.page.evaluate(
        json => localStorage.setItem('session.v1:session', json),
        JSON.stringify(session),
      );
    }
    const synced = session && this.page.waitForResponse('**/v1/sync');
    await this.page.goto(this.server.previewUrl);
    await synced;
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: typeof name === 'string' });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  tap(name, role = 'button') {
    return this.role(role, name).first().click();
  }

  sees(text) {
    return expect(this.text(text)).toBeVisible();
  }

  tab(name) {
    return this.tap(name, 'tab');
  }

  back() {
    return this.tap('뒤로');
  }

  async closeSheet() {
    await this.role('button', '닫기').click({ position: { x: 5, y: 5 } });
    await expect(this.role('dialog')).toHaveCount(0);
  }

  hasDue(count) {
    return expect(this.role('heading', /오늘 복습할 단어는/)).toHaveText(
      new RegExp(`\\s${count}개`),
    );
  }

  async search(query) {
    await this.tab('검색');
    await this.role('textbox', '노래 검색').fill(query);
  }

  async openSong({ title }) {
    await this.search(title);
    await this.tap(new RegExp(`^${escapeRegExp(title)} (?!지우기)`));
    await expect(this.role('heading', title).or(this.role('heading', /받았어요/))).toBeVisible();
  }

  word(surface) {
    return this.role('button', new RegExp(`^${surface}(,|$)`)).first();
  }

  async mark(...surfaces) {
    for (const surface of surfaces) {
      await this.word(surface).click();
      await this.tap('몰라요', 'switch');
      await this.closeSheet();
    }
  }

  async swipeLeft(rowText, distance) {
    const startX = 330;
    const { y } = await this.text(rowText).boundingBox();
    await this.page.mouse.move(startX, y + 10);
    await this.page.mouse.down();
    await this.page.mouse.move(startX - distance, y + 10, { steps: 12 });
    await this.page.mouse.up();
  }

  async grade(name = '알아요') {
    await this.tap('정답 보기');
    await this.tap(new RegExp(`^${name}`));
  }

  /** From the sign-in screen, with the code that the real mailer sent. */
  async signIn(email) {
    await this.role('textbox', '이메일').fill(email);
    await this.tap('인증 코드 받기');
    await this.sees('인증 코드를 보냈어요');
    await this.role('textbox', '인증 코드').fill(this.server.codeFor(email));
    await expect(this.role('textbox', '인증 코드')).toHaveCount(0);
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** A phone has its code and fonts on board, so those alone still load. */
  async restartOffline() {
    await this.page.route(/:\d+\/($|preview\.|fonts\/)/, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.setOffline(true);
    await this.page.reload();
    await this.sees('오프라인이에요');
  }

  /** Draws a loop on the signature pad. */
  async scribble() {
    const { x, y, width } = await this.role('img', '사인하는 곳').boundingBox();
    const point = step => [
      x + width * (0.2 + step / 80 + Math.sin(step / 2.5) * 0.09),
      y + width * (0.55 - step / 400 + Math.cos(step / 2.5) * 0.14),
    ];
    await this.page.mouse.move(...point(0));
    await this.page.mouse.down();
    for (let step = 1; step <= 48; step++) await this.page.mouse.move(...point(step));
    await this.page.mouse.up();
  }
}
