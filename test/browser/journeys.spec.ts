import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { SAMPLE_SONGS } from '../../dev/samples/catalogue';
import { publishSample } from '../../dev/samples/publish';
import { uniqueEmail } from '../support/server';
import { expect, test } from './support/fixtures';
import { daysAgo, learnerWith } from './support/learner';
import { listReleases } from './support/releases';

const nightTrain = ({ db, services }) => publishSample(db, services.desk.worker, SAMPLE_SONGS[0]);

test('find a song, sign in, mark, review offline, and see it all on a second phone', async ({
  phone,
  secondPhone,
  server,
}) => {
  const song = await nightTrain(server);
  const email = uniqueEmail();
  await phone.start();
  await phone.openSong(song);
  await phone.word('切符').click();
  await phone.tap('몰라요', 'switch');
  await phone.tap('로그인하기');
  await phone.signIn(email);
  await expect(phone.word('切符')).toHaveAccessibleName(/복습에 담음/);
  await phone.mark('最後', '立った');
  await phone.back();

  await phone.restartOffline();
  await phone.hasDue(3);
  await phone.tap('복습 시작하기');
  for (const grade of ['알아요', '다시', '알아요']) await phone.grade(grade);
  await phone.sees('골드 노래 카드를');
  await phone.restartOffline();
  await phone.hasDue(0);
  await phone.setOffline(false);
  await phone.tap('설정');
  await phone.sees('모든 기록을 저장했어요');

  await secondPhone.start();
  await secondPhone.tap('로그인');
  await secondPhone.signIn(email);
  await secondPhone.sees('연속 1일');
  await secondPhone.hasDue(0);
  await expect(secondPhone.role('button', '내 카드 1장')).toBeVisible();
  await secondPhone.tab('단어장');
  await secondPhone.tap(/단어 3개/);
  await secondPhone.sees('立つ');
  await expect(secondPhone.page.getByText('내일')).toHaveCount(3);
});

test('a song typed in Hangul has its number and sing-along line with no signal', async ({
  phone,
  server,
}) => {
  const { title, artist } = await nightTrain(server);
  await listReleases(server, 'tj', [['68123', `${title}(見本の旅 OP)`, daysAgo(70), artist]]);
  await listReleases(server, 'ky', [['44321', title, daysAgo(70), artist]]);
  await phone.start(await server.signIn());
  await phone.search('산반센노요아케');
  await phone.tap(new RegExp(title));
  await phone.mark('切符');
  await phone.tap(/^부를 노래에 담기/, 'switch');

  await phone.restartOffline();
  await phone.tap('부를 노래 1곡');
  await phone.tap('이 노래들의 단어 연습하기');
  await phone.grade();
  await phone.tap('돌아가기');
  await phone.tap(/이해도 9\d% TJ 68123 금영 44321/);
  await phone.tap('확인');
  await phone.tap('한글 발음', 'switch');
  await phone.sees('사이고노 킷푸오');
});

test('a swipe removes a word from every wordbook, can be undone, and shows in the export', async ({
  phone,
  page,
  server,
}) => {
  const [song, other] = [await server.publish(), await server.publish()];
  await phone.start(
    await learnerWith(server, past => past.mark(song, '約束', '涙').mark(other, '約束')),
  );
  await phone.tab('단어장');
  await phone.tap(/단어 2개/);

  async function removeWord() {
    await phone.swipeLeft('約束', 210);
    await expect(phone.text('約束')).toBeHidden();
  }

  await removeWord();
  await phone.sees('다른 단어장 1곳에서도 빠져요');
  await phone.tap('되돌리기');
  await removeWord();

  await phone.tap('더보기');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.tap('Anki로 내보내기'),
  ]);
  const fronts = (await readFile(await download.path(), 'utf8')).match(/^"[^"]+"\t/gm);
  expect(fronts).toEqual(['"涙"\t']);
});

test('a short swipe returns the row to its position', async ({ phone, server }) => {
  const song = await server.publish();
  await phone.start(await learnerWith(server, past => past.mark(song, '約束')));
  await phone.tab('단어장');
  await phone.tap(/단어 1개/);
  const expectedBox = await phone.text('約束').boundingBox();

  await phone.swipeLeft('約束', 35);
  await phone.sees('복습에서 빼기');
  await expect.poll(() => phone.text('約束').boundingBox()).toEqual(expectedBox);
});

test('a reading option reaches the lines outside the viewport', async ({ phone, server }) => {
  const song = await nightTrain(server);
  await phone.start();
  await phone.openSong(song);
  const lastLine = phone.role('group', `${song.lines.length}번째 줄`);
  await lastLine.waitFor();

  await phone.tap('한글 발음', 'switch');
  await expect(lastLine).toContainText(song.lines.at(-1).hangul);
});

test('the readings of adjacent kanji do not overlap', async ({ phone, server }) => {
  const [line] = await server.services.desk.worker.analyse([
    { text: '宿題', translationKo: '숙제', startMs: null, endMs: null },
  ]);
  await phone.start();
  await phone.openSong(await server.publish({ lines: [line] }));

  const first = await phone.text('しゅく').boundingBox();
  const second = await phone.text('だい').boundingBox();
  expect(second.x).toBeGreaterThanOrEqual(first.x + first.width);
});

test('a card goes to a story as a 1080×1920 picture, signed on a transparent square', async ({
  phone,
  page,
  server,
}) => {
  const song = await server.publish();
  await phone.start(await learnerWith(server, past => past.mark(song, '夢').checkpoint(song.id)));
  for (const name of ['내 카드 1장', /골드/, '사인하기']) await phone.tap(name);
  await phone.scribble();
  await phone.tap('한 획 지우기');
  await expect(phone.role('button', '저장하기')).toBeDisabled();
  await phone.scribble();

  const [upload] = await Promise.all([page.waitForRequest('**/signature'), phone.tap('저장하기')]);
  const signature = sharp(Buffer.from(upload.postDataJSON().png, 'base64'));
  expect(await signature.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1080 });
  expect((await signature.stats()).channels[3]).toMatchObject({ min: 0, max: 255 });

  await phone.tap('공유하기');
  const [story] = await Promise.all([
    page.waitForEvent('download'),
    phone.tap('인스타그램 스토리'),
  ]);
  expect(await sharp(await story.path()).metadata()).toMatchObject({ width: 1080, height: 1920 });
});

test('lyrics follow the video until scrolled by hand, and nothing covers the player', async ({
  phone,
  page,
  server,
}) => {
  await phone.start();
  await phone.openSong(await nightTrain(server));
  await phone.tap(/^뮤직비디오/);
  await phone.tap('12번째 줄부터 듣기');
  const sung = phone.role('group', /지금 부르는 중/);
  await expect(sung).toHaveAccessibleName(/^13번째/);
  await phone.tap('한 줄 반복', 'switch');
  await expect(sung).toBeInViewport({ ratio: 1 });

  await sung.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 40);
    expect(await phone.role('button', '가사 따라가기').isVisible()).toBe(true);
  }).toPass();
  await page.mouse.wheel(0, -5000);
  await expect(sung).not.toBeInViewport();
  await phone.tap('가사 따라가기');
  await expect(sung).toBeInViewport({ ratio: 1 });

  await sung.getByRole('button').first().click();
  await expect(phone.role('dialog')).toBeInViewport({ ratio: 0.9 });
  await phone.tap(/미리보기용 영상/);
  await phone.sees('일시 정지');
  await expect(phone.role('dialog')).toBeVisible();
});
