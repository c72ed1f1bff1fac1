import { writeFile } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES } from '@hansojeol/study';
import { sql } from 'drizzle-orm';
import { deskWindow, LAPTOP } from '../desk/deskWindow';
import { uniqueEmail } from '../support/server';
import { test as base, expect } from './support/fixtures';
import { dueOnServer } from './support/learner';

async function signedInDesk({ browser, server }, use) {
  const context = await browser.newContext({ viewport: LAPTOP });
  const desk = { ...(await deskWindow(await context.newPage(), server)), email: uniqueEmail() };
  await desk.signIn(desk.email);
  await use(desk);
  await context.close();
  expect(desk.faults).toEqual([]);
}

const test = base.extend({ desk: signedInDesk, otherDesk: signedInDesk });

const FAN_POST = `[Verse 1]
明日の空に手を振る
아스노 소라니 테오 후루
내일 하늘에 손을 흔들어

星の海を渡る約束
호시노 우미오 와타루 야쿠소쿠
별바다를 건너는 약속

[Chorus]
明日の空に手を振る
아스노 소라니 테오 후루
내일 하늘에 손을 흔들어

硝子列車が走る
가라스렛샤가 하시루
유리 열차가 달린다`;

test("a pasted song is fixed, timed and published, and republishing keeps a learner's schedule", async ({
  desk,
  phone,
  page,
  server,
}) => {
  test.slow();
  const title = '手を振る空';
  await desk.paste(FAN_POST);
  await desk.field('제목').fill(title);
  await desk.field('아티스트').fill('星屑楽団');
  await desk.field('YouTube 영상').fill('https://youtu.be/sample00001?si=shared');
  await desk.click(/아동용/, 'checkbox');
  await desk.press('Control+Enter');

  await desk.click('明日');
  await desk.submit('부르는 소리', 'あす');
  await desk.sees('아스노 소라니');
  await desk.step('싱크');
  await desk.stampAt(4, 9.5, 15, 21);
  await desk.press('ArrowUp', 'ArrowRight', 'ArrowUp', 'Shift+ArrowLeft', 'Shift+ArrowLeft');
  await desk.step('공개');
  await desk.click('공개하기');
  await desk.sees('공개했어요');

  const song = (await server.call(`GET /v1/songs/${desk.page.url().split('/').at(-1)}`)).body;
  expect(song.lines.map(line => line.startMs)).toEqual([4000, 9500, 14_800, 20_900]);
  expect(song.lines[2]).toMatchObject({ translationKo: '내일 하늘에 손을 흔들어' });
  expect(song.lines[2].tokens[0].reading).toBe('あす');

  const learner = await server.signIn();
  await phone.start(learner);
  await phone.openSong(song);
  await phone.mark('約束', '列車');
  await phone.back();
  await phone.tab('홈');
  await phone.tap('복습 시작하기');
  await phone.grade();
  await phone.grade();
  await phone.tap('확인');
  await phone.tap('홈으로');
  const words = async () =>
    (
      await server.db.execute(
        sql`select id, value from study_rows where user_id = ${learner.user.id} and kind = 'word' order by id`,
      )
    ).rows;
  await expect
    .poll(async () => JSON.stringify(await words()).match(/"intervalDays":1/g)?.length)
    .toBe(2);
  const scheduled = await words();

  await desk.click('고치기');
  await desk.click('硝子');
  await desk.click('뒷말과 합치기');
  await desk.isAtWord('硝子列車');
  await desk.submit('뜻', '유리 열차');
  await desk.sees('확인할 단어가 없어요');
  await desk.step('공개');
  await desk.click('공개하기');
  await desk.sees('버전 2');

  await phone.start(learner);
  await phone.openSong(song);
  await expect(phone.word('硝子列車')).toBeVisible();
  expect(await words()).toEqual(scheduled);
  expect(await dueOnServer(server, learner)).toBe(0);
  await page.clock.install({ time: Date.now() + 86_400_000 });
  await phone.start(learner);
  await phone.hasDue(2);
});

test('two editors are never overwritten silently, and typing outlasts an outage and a lost session', async ({
  desk,
  otherDesk,
}) => {
  await desk.paste('夢を見た');
  await otherDesk.page.goto(desk.page.url());
  await otherDesk.field('아티스트').fill('先の楽団');
  await otherDesk.isSaved();

  await desk.field('제목').fill('後の歌');
  await desk.sees(`${otherDesk.email} 님이 이 초안을 먼저 고쳤어요`);
  await desk.click('내가 고친 칸만 덮어쓰기');
  await desk.isSaved();

  const context = desk.page.context();
  await context.setOffline(true);
  await desk.field('권리 메모').fill('작사가에게 허락받음');
  await desk.sees('서버에 연결할 수 없어요');
  await context.clearCookies();
  await context.setOffline(false);
  await desk.signIn(desk.email, null);
  await desk.isSaved();

  await otherDesk.page.reload();
  await expect(otherDesk.field('제목')).toHaveValue('後の歌');
  await expect(otherDesk.field('아티스트')).toHaveValue('先の楽団');
  await expect(otherDesk.field('권리 메모')).toHaveValue('작사가에게 허락받음');
});

test('markup in a title, a translation or a meaning stays text', async ({ desk }) => {
  const markup = '<marquee>夢</marquee>';
  await desk.paste('夢を見た');
  await desk.field('제목').fill(markup);
  await desk.field('아티스트').fill(markup);
  await desk.step('해석');
  await desk.field('1번째 줄 해석').fill(markup);
  await desk.step('단어');
  await desk.click('夢');
  await desk.submit('뜻', markup);
  await desk.sees('적용했어요');
  await expect(desk.role('list', '가사')).toContainText(markup);
  await desk.step('공개');
  await desk.press('Enter');
  await desk.sees('공개했어요');
  await expect(desk.role('heading', markup)).toBeVisible();
  await expect(desk.page.locator('marquee')).toHaveCount(0);
});

test('lyrics that were edited but not analysed block publishing until the edit is cancelled', async ({
  desk,
}) => {
  await desk.paste('夢を見た');
  await desk.field('제목').fill('書きかけの歌');
  await desk.field('아티스트').fill('先の楽団');
  await desk.step('가사');
  await desk.field('가사').fill('夢を見ていた');
  await desk.step('공개');
  await expect(desk.role('button', '공개하기')).toBeDisabled();

  await desk.click(/고친 가사를 분석하거나/, 'link');
  await expect(desk.field('가사')).toHaveValue('夢を見ていた');
  await desk.click('수정 취소');
  await desk.step('공개');
  await expect(desk.role('button', '공개하기')).toBeEnabled();
});

test('an oversized file is refused by the page without being sent', async ({ desk }) => {
  await desk.paste('夢を見た');
  // A request would now fail with a connection error instead of the size limit.
  await desk.page.context().setOffline(true);
  const path = test.info().outputPath('oversized');
  await writeFile(path, Buffer.alloc(MAX_UPLOAD_BYTES.artwork + 1));
  const selectFile = () => desk.page.locator('[type=file]').setInputFiles(path);

  await selectFile();
  await desk.sees('앨범 이미지는 10MB까지');
  await desk.step('가사');
  await selectFile();
  await desk.sees('가사는 1MB까지');
  await desk.click('노래방', 'link');
  await desk.sees('노래방 신곡');
  await selectFile();
  await desk.sees('목록 파일은 5MB까지');
});

test('a list that changes on disk is imported as it was previewed', async ({ desk }) => {
  const path = test.info().outputPath('list.csv');
  const csv = '곡번호,곡명,가수,등록일\n58901,あさのうた,ためし隊,2019-03-05\n';
  await writeFile(path, csv);
  await desk.click('노래방', 'link');
  await desk.page.locator('[type=file]').setInputFiles(path);
  await desk.sees('あさのうた');

  await writeFile(path, `${csv}58902,よるのうた,ためし隊,2019-03-05\n`);
  await desk.click('1곡 가져오기');
  await desk.sees('추가 1곡');
});
