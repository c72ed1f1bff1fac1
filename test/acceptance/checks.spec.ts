import { addDays, startOfMonth } from '@hansojeol/study';
import sharp from 'sharp';
import { dateText } from '../../apps/mobile/src/lib/korean';
import { expect, test } from '../browser/support/fixtures';
import { daysAgo, dueOnServer, learnerWith } from '../browser/support/learner';
import { listReleases } from '../browser/support/releases';
import { reviewLog } from '../support/database';

const at = (date, time) => new Date(`${date}T${time}+09:00`);

test('1. a new account sees the empty state, nothing due and no streak', async ({
  phone,
  server,
}) => {
  await phone.start(await server.signIn());
  await phone.sees('노래를 검색해서 시작해 보세요');
  await phone.hasDue(0);
  await phone.sees('연속 0일');
  await phone.tap('노래 검색하기');
  await expect(phone.role('textbox', '노래 검색')).toBeVisible();
});

test('2. tapping a kanji word shows its reading, meaning and level', async ({ phone, server }) => {
  await phone.start(await server.signIn());
  await phone.openSong(await server.publish());
  await phone.word('約束').click();
  await expect(phone.role('dialog')).toContainText(/やくそく.*約束.*N4.*약속/);
});

test('3. "Don\'t know" makes the word due and gives the song a wordbook', async ({
  phone,
  server,
}) => {
  const song = await server.publish();
  await phone.start(await server.signIn());
  await phone.openSong(song);
  await phone.mark('約束');
  await phone.back();
  await phone.tab('홈');
  await phone.hasDue(1);
  await phone.tab('단어장');
  await expect(phone.role('button', new RegExp(`${song.title}.*단어 1개`))).toBeVisible();
});

test('4. Good on two due days in a row gives one day and then three', async ({
  phone,
  page,
  server,
}) => {
  const song = await server.publish();
  await page.clock.install({ time: at(daysAgo(0), '12:00') });
  await phone.start(await learnerWith(server, past => past.mark(song, '夢')));

  for (const interval of [1, 3]) {
    await phone.tap('복습 시작하기');
    await phone.grade(`알아요 ${interval}일 뒤`);
    if (interval === 1) await phone.tap('확인');
    await phone.tap('홈으로');
    for (let day = 0; day < interval; day++) {
      await phone.hasDue(0);
      await page.clock.fastForward('24:00:00');
    }
    await phone.hasDue(1);
  }
});

test('5. the N5 chip emphasises only N5 words', async ({ phone, server }) => {
  await phone.start();
  await phone.openSong(await server.publish());
  await phone.tap('N5', 'radio');
  await expect(phone.role('button', /N5 단어/)).toHaveText([/朝/, /駅/, /窓/, /空/]);
  await expect(phone.word('駅').getByText('駅')).toHaveCSS('font-family', /Bold/);
  await expect(phone.word('夢').getByText('夢')).toHaveCSS('font-family', /Regular/);
});

test('6. three of ten words marked is 70%, silver, and exactly one card', async ({
  phone,
  server,
}) => {
  const song = await server.publish();
  await phone.start(await server.signIn());
  await phone.openSong(song);
  await phone.mark('夢', '涙', '刹那');
  await phone.back();

  await phone.openSong(song);
  await phone.sees('실버 노래 카드를');
  await phone.tap('확인');
  await phone.sees('이해도 70%');
  await expect(phone.role('img', '실버 등급')).toBeVisible();
  await phone.back();
  await phone.openSong(song);
  await phone.back();

  await phone.tab('홈');
  await phone.tap('내 카드 1장');
  await expect(phone.role('img', / 카드$/)).toHaveAccessibleName(`${song.title}, 실버 노래 카드`);
});

test('7. studying yesterday and today fills both days and makes a streak of 2', async ({
  phone,
  server,
}) => {
  const song = await server.publish();
  await phone.start(await learnerWith(server, past => past.mark(song, '夢').checkpoint(song.id)));
  await phone.tap('복습 시작하기');
  await phone.grade();
  await phone.tap('홈으로');
  await phone.tap('학습 달력');

  await expect(phone.role('group', '지금 연속 2일')).toBeVisible();
  await expect(phone.role('img', `${dateText(daysAgo(0))}, 오늘, 공부함`)).toBeVisible();
  if (daysAgo(0).endsWith('-01')) await phone.tap('이전 달');
  await expect(phone.role('img', `${dateText(daysAgo(1))}, 공부함`)).toBeVisible();
});

test('8. a reminder comes at its time, unless a review came first', async ({
  phone,
  page,
  server,
}) => {
  const song = await server.publish();
  const reminder = phone.role('button', /오늘의 복습 시간이에요/);
  await page.clock.install({ time: at(daysAgo(0), '12:00') });
  await phone.start(
    await learnerWith(server, past => past.mark(song, '夢', '涙').checkpoint(song.id)),
  );

  async function remindAt(time) {
    await phone.tap(/^알림 시간/);
    await phone.role('textbox').fill(time);
    await phone.tap('확인');
    await page.clock.runFor(2000);
  }

  await phone.tap('설정');
  await phone.tap(/^복습 알림/, 'switch');
  await page.clock.setSystemTime(at(daysAgo(0), '12:00'));
  await remindAt('12:01');
  await expect(reminder).toHaveCount(0);
  await page.clock.fastForward('01:00');
  await reminder.click();

  await phone.grade();
  await phone.tap('그만하기');
  await phone.tap('홈으로');
  await phone.hasDue(1);
  await phone.tap('설정');
  await remindAt('12:10');
  await page.clock.fastForward('11:00');
  await page.clock.runFor(1000);
  await expect(reminder).toHaveCount(0);
});

test("9. the previous month's releases are grouped by date", async ({ phone, server }) => {
  const month = startOfMonth(daysAgo(0), -1);
  const [before, early, late] = [-1, 4, 20].map(days => addDays(month, days));
  await listReleases(server, 'tj', [
    ['90001', 'まえの歌', before],
    ['90002', 'はやい歌', early],
    ['90003', 'おそい歌', late],
    ['90004', 'おそい曲', late],
    ['90005', 'きょうの歌', daysAgo(0)],
  ]);
  await phone.start();
  await phone.tab('노래방 신곡');
  await phone.tap('월별', 'radio');
  await phone.sees('きょうの歌');
  await phone.tap('이전 달');

  const top = async locator => (await locator.first().boundingBox()).y;
  const order = [
    phone.role('heading', dateText(late)),
    phone.text('おそい歌'),
    phone.role('heading', dateText(early)),
    phone.text('はやい歌'),
  ];
  await expect(async () => {
    const tops = await Promise.all(order.map(top));
    expect(tops).toEqual([...new Set(tops)].sort((a, b) => a - b));
  }).toPass();
  await expect(phone.role('button', /^(まえ|きょう)の歌/)).toHaveCount(0);
});

test('10. a copied link opens a page that shows the signature', async ({
  phone,
  secondPhone,
  page,
  server,
}) => {
  const song = await server.publish();
  await phone.start(await learnerWith(server, past => past.mark(song, '夢').checkpoint(song.id)));
  await phone.tap('내 카드 1장');
  await phone.tap(/골드 노래 카드/);

  async function sharedPicture() {
    await phone.tap('공유하기');
    await phone.tap('링크 복사하기');
    await secondPhone.page.goto(await page.evaluate(() => navigator.clipboard.readText()));
    const address = await secondPhone
      .role('img', new RegExp(song.title))
      .evaluate(image => image.src);
    return sharp(await (await fetch(address)).arrayBuffer())
      .greyscale()
      .raw()
      .toBuffer();
  }

  const unsigned = await sharedPicture();
  await phone.tap('사인하기');
  await expect(phone.role('button', '저장하기')).toBeDisabled();
  await phone.scribble();
  await phone.tap('저장하기');
  await expect(phone.role('img', /사인 있음/)).toBeVisible();

  const inked = (await sharedPicture()).filter(
    (shade, index) => shade > 240 && unsigned[index] < 200,
  );
  expect(inked.length).toBeGreaterThan(1000);
});

test('11. stopping a song leaves due only the words it shares', async ({ phone, server }) => {
  const [song, other] = [await server.publish(), await server.publish()];
  await phone.start(
    await learnerWith(server, past =>
      past.mark(song, '夢', '涙', '空').mark(other, '空').checkpoint(song.id),
    ),
  );
  await phone.hasDue(3);
  await phone.tap(new RegExp(song.title));
  await phone.tap('더보기');
  await phone.tap('이 노래 그만 공부하기');
  await phone.tap('그만 공부하기');
  await phone.back();
  await phone.hasDue(1);
  await phone.tap('복습 시작하기');
  await expect(phone.role('heading', '空')).toBeVisible();
});

test('12. three reviews made offline reach the server on reconnecting', async ({
  phone,
  server,
}) => {
  const song = await server.publish();
  const session = await learnerWith(server, past =>
    past.mark(song, '夢', '涙', '空', '駅').checkpoint(song.id),
  );
  await phone.start(session);
  await phone.hasDue(4);

  await phone.setOffline(true);
  await phone.tap('복습 시작하기');
  for (const grade of ['알아요', '다시', '쉬워요']) await phone.grade(grade);
  expect(await dueOnServer(server, session)).toBe(4);
  await phone.setOffline(false);

  await expect.poll(() => dueOnServer(server, session)).toBe(1);
  const log = await reviewLog(server.db, session.user.id);
  expect(log.map(({ grade }) => grade)).toEqual(['good', 'again', 'easy']);
  await phone.tap('그만하기');
  await phone.tap('홈으로');
  await phone.hasDue(1);
});
