import { CARD_GRADES } from '@hansojeol/study';
import { sampleHistory } from '../../dev/samples/learner';
import { seedCatalogue } from '../../dev/samples/seed';
import { test as base, expect } from '../browser/support/fixtures';
import { daysAgo } from '../browser/support/learner';
import { capture, expectThumbSizedTargets } from './capture';

const test = base.extend({
  songs: [
    async ({ server }, use) => use(await seedCatalogue(server.services)),
    { scope: 'worker', timeout: 180_000 },
  ],

  shot: ({ page }, use) =>
    use(async name => {
      await capture(page, name);
      await expectThumbSizedTargets(page, name);
    }),

  /** Starts the phone as a learner with some weeks behind them, and whatever `more` adds. */
  startStudied: ({ phone, server, songs }, use) =>
    use(async more => {
      const session = await server.signIn();
      const history = sampleHistory(songs, daysAgo(0));
      more?.(history);
      await history.upload(server.services, session.user.id);
      await phone.start(session);
      await phone.sees('이어서 공부하기');
    }),
});

const failWith = (page, address) => page.route(address, route => route.fulfill({ status: 502 }));

test('a guest looks around and signs in', async ({ phone, songs, shot }) => {
  await phone.start();
  await phone.sees('새로 올라온 노래');
  await shot('home-guest');
  await phone.tab('단어장');
  await shot('wordbooks-guest');
  await phone.openSong(songs.at(-1));
  await shot('song-without-lyrics');
  await phone.tap('가사 요청하기');
  await shot('sign-in-prompt');
  await phone.tap('로그인하기');
  await phone.sees('카카오 로그인');
  await shot('sign-in');
  await phone.role('textbox').fill('fan@learners');
  await phone.tap('인증 코드 받기');
  await shot('sign-in-error');
  await phone.role('textbox').fill('fan@learners.test');
  await phone.tap('인증 코드 받기');
  await phone.role('textbox', '인증 코드').fill('4096');
  await shot('sign-in-code');
});

test('a new account has nothing yet', async ({ phone, server, songs, shot }) => {
  await phone.start(await server.signIn());
  await phone.sees(songs[8].title);
  await shot('home-empty');
  for (const [button, name] of [
    ['내 카드 0장', 'cards-empty'],
    ['부를 노래 0곡', 'set-list-empty'],
    ['학습 달력', 'calendar-empty'],
  ]) {
    await phone.tap(button);
    await shot(name);
    await phone.back();
  }
  await phone.openSong(songs[2]);
  await shot('song-unstarted');
  await phone.tap('더보기');
  await phone.tap(/^모든 단어를 알아요/);
  await phone.sees('받았어요');
  await phone.page.waitForTimeout(500);
  await shot('new-card');
});

test('searching', async ({ phone, page, startStudied, shot }) => {
  await startStudied();
  await phone.tab('검색');
  await phone.sees('새로 올라온 노래');
  await shot('search');
  await phone.search('샘플 악단');
  await phone.sees('준비 중이에요');
  await shot('search-results');
  await phone.search('쀍쀍쀍쀍');
  await phone.sees('찾는 노래가 없어요');
  await shot('search-nothing');
  await failWith(page, '**/v1/songs?*');
  await phone.search('夜');
  await phone.sees('불러오지 못했어요');
  await shot('search-error');
  await phone.setOffline(true);
  await shot('search-offline');
  await phone.tab('홈');
  await shot('home-offline');
});

test('reading a song', async ({ phone, songs: [song], startStudied, shot }) => {
  await startStudied();
  await phone.openSong(song);
  await shot('song');
  const inflected = song.lines
    .flatMap(line => line.tokens)
    .find(token => token.forms.length > 0 && token.script === 'mixed');
  await phone.word(inflected.surface).click();
  await shot('word-sheet');
  await phone.tap('오류 제보');
  await shot('word-report');
  await phone.closeSheet();
  await phone.tap('N3', 'radio');
  await phone.tap('한글 발음', 'switch');
  await shot('song-level-and-hangul');
  await phone.tap('전체', 'radio');

  await phone.tap(/^뮤직비디오/);
  await phone.tap('3번째 줄부터 듣기');
  await phone.tap('한 줄 반복', 'switch');
  await shot('song-video');
  await phone.word(song.lines[2].tokens[0].surface).click();
  await phone.tap(/^몰라요/, 'switch');
  await shot('word-sheet-under-video');
  await phone.closeSheet();
  await phone.tap('영상 닫기');

  await phone.tap('보기 설정');
  await phone.tap('가사 크게 보기', 'switch');
  await shot('song-options');
  await phone.closeSheet();
  await phone.tap('더보기');
  await shot('song-menu');
  await phone.tap('이 노래 그만 공부하기');
  await shot('song-stop');
  await phone.tap('취소');
  await phone.tap('단어 목록');
  await phone.role('checkbox').nth(1).click();
  await shot('song-words');
});

test('reviewing', async ({ phone, startStudied, shot }) => {
  await startStudied();
  await shot('home');
  await phone.tap('복습 시작하기');
  await shot('review-front');
  for (const grade of ['알아요', '다시', '어려워요']) await phone.grade(grade);
  await phone.tap('정답 보기');
  await shot('review-back');
  await phone.tap('그만하기');
  await expect(phone.role('heading', /잘했어요|받았어요/)).toBeVisible();
  for (const name of ['다음 카드 보기', '확인']) {
    while (await phone.role('button', name).isVisible()) await phone.tap(name);
  }
  await shot('review-summary');
  await phone.tap('놓친 1개 다시 보기');
  await phone.tap('정답 보기');
  await shot('review-practice');
});

test('wordbooks, calendar and settings', async ({ phone, page, songs, startStudied, shot }) => {
  await startStudied(past =>
    past.record({ type: 'study', songId: songs[4].id, status: 'stopped' }),
  );
  await phone.tab('단어장');
  await shot('wordbooks');
  await phone.tap(new RegExp(songs[3].title));
  await shot('wordbook');
  await phone.back();
  await phone.tab('홈');
  await phone.tap('학습 달력');
  await shot('calendar');
  await phone.back();

  await page.evaluate(() => localStorage.setItem('notifications', 'denied'));
  await phone.tap('설정');
  await phone.tap(/^복습 알림/, 'switch');
  await shot('settings');
  await phone.tap('계정 삭제');
  await shot('settings-delete');
  await phone.tap('취소');
  await shot('settings-account');
  await phone.tap('출처와 라이선스');
  await shot('credits');
  await phone.back();
  await phone.tap(/^하루 목표/);
  await phone.role('textbox').fill('500');
  await phone.tap('저장하기');
  await shot('daily-goal-error');
});

test('a screen that throws', async ({ phone, page, songs: [song], shot }) => {
  const malformedSong = { ...song, karaoke: null };
  await page.route(`**/v1/songs/${song.id}`, route => route.fulfill({ json: malformedSong }));
  await phone.start();
  await phone.search(song.title);
  await phone.tap(new RegExp(`^${song.title}`));
  await phone.sees('문제가 생겼어요');
  await shot('crash');
});

test('karaoke', async ({ phone, page, startStudied, shot }) => {
  await startStudied();
  await phone.tab('노래방 신곡');
  await phone.sees('サンプル');
  await shot('karaoke-day');
  await phone.tap('월별', 'radio');
  await phone.role('switch').nth(3).click();
  await shot('karaoke-month');
  await page.route('**/v1/karaoke?*', () => {});
  await phone.tap('이전 달');
  await shot('karaoke-loading');
  await phone.setOffline(true);
  await shot('karaoke-offline');
  await phone.tap('부를 노래');
  await shot('set-list');
  await phone.tap('목록 편집');
  await shot('set-list-editing');
});

test('cards', async ({ phone, page, songs: [song], startStudied, shot }) => {
  await startStudied(past =>
    CARD_GRADES.forEach(grade =>
      past.record({ type: 'award', kind: 'artist', refId: song.artistId, grade }),
    ),
  );
  await phone.tap(/^내 카드/);
  await shot('cards');
  await phone.tap(/^노래/, 'radio');
  await shot('cards-songs');
  await phone.tap(/노래 카드/);
  await phone.tap('사인하기');
  await phone.scribble();
  await shot('card-signing');
  await phone.tap('저장하기');
  await phone.sees('다시 사인');
  await shot('card');
  await phone.tap('공유하기');
  await phone.sees('링크 복사하기');
  await shot('card-sharing');
  await phone.tap('링크 복사하기');
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await shot('page-card');
});
