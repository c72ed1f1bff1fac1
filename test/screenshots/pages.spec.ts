import { LEGAL_PAGES } from '@hansojeol/study';
import { expect, test } from '../browser/support/fixtures';
import { capture } from './capture';

for (const [name, { title, path }] of Object.entries(LEGAL_PAGES)) {
  test(`the ${name} page`, async ({ page, server }) => {
    await page.goto(server.url + path);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await capture(page, `page-${name}`);
  });
}

test('deleting an account on the web', async ({ page, server }) => {
  const { email } = (await server.signIn()).user;
  await page.goto(server.url + LEGAL_PAGES.deletion.path);
  await page.getByLabel('가입한 이메일 주소').fill(email);
  await page.getByRole('button', { name: '인증 코드 받기' }).click();
  await page.getByRole('checkbox').check();
  await page.getByLabel('인증 코드').fill(server.codeFor(email));
  await capture(page, 'page-deletion-confirm');

  await page.getByRole('button', { name: '계정 삭제하기' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('계정을 삭제했어요');
  await capture(page, 'page-deletion-done');
});
