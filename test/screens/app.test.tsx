import { act, fireEvent, screen } from '@testing-library/react-native';
import { changeSetting } from '../../apps/mobile/src/store/actions/settings';
import { RIGHT_CODE } from '../fakes/backend';
import { doesNotSee, openSong, sees, startApp, tap, type, wait } from './support/app';

describe('search', () => {
  test('says what is wrong with an empty or over-long query', async () => {
    await startApp();
    await tap('검색');
    fireEvent(screen.getByLabelText('노래 검색'), 'submitEditing');
    sees('검색어를 입력해 주세요.');
    await type('노래 검색', '가'.repeat(101));
    sees(/100자까지/);
  });

  test.each([
    ['timeout', /오프라인이에요/],
    [500, '불러오지 못했어요'],
  ])('offers a retry after a %s', async (failure, message) => {
    const { backend } = await startApp();
    backend.failure = failure;
    await tap('검색');
    await type('노래 검색', '朝');
    sees(message);
    backend.failure = null;
    await tap('다시 시도');
    sees('朝の駅');
  });

  test('remembers a query that led to a song, until it is deleted', async () => {
    const { sent } = await startApp();
    await openSong();
    await tap('뒤로');
    await tap('검색어 지우기');
    await tap('朝 지우기');
    await wait(1000);
    doesNotSee('최근 검색');
    expect(sent('searches')).toMatchObject([{ remember: ['朝'] }, { forget: ['朝'] }]);
  });

  test('a requested song is announced on Home once it is ready', async () => {
    const { backend } = await startApp();
    await openSong('朝の海');
    await tap('가사 요청하기');
    backend.songs[1] = { ...backend.unanalysed, hasAnalysis: true };
    await tap('뒤로');
    await tap('홈');
    sees(/요청한 노래가 준비됐어요.*朝の海/);
  });
});

describe('signing in', () => {
  async function askedToSignIn(before) {
    const app = await startApp({ isGuest: true, before });
    await openSong();
    await tap('約束');
    await tap('몰라요', 'switch');
    await tap('로그인하기');
    return app;
  }

  async function enterCode(code) {
    await type('이메일', 'fan@learners.test');
    await tap('인증 코드 받기');
    await type('인증 코드', code);
    await wait(1000);
  }

  test("completes a guest's mark, and earns no card by it", async () => {
    const { sent } = await askedToSignIn();
    await enterCode('999999');
    sees('코드가 맞지 않아요.');
    await type('인증 코드', RIGHT_CODE);
    await wait(1000);
    sees('이해도 90%');
    expect([sent('mark').length, sent('award').length]).toEqual([1, 0]);
  });

  test('drops the mark when it is cancelled', async () => {
    const { sent } = await askedToSignIn();
    await tap('로그인 없이 둘러보기');
    await tap('닫기');
    await wait(1000);
    await tap('뒤로');
    await tap('홈');
    await tap('로그인');
    await enterCode(RIGHT_CODE);
    sees('연속 0일');
    expect([sent('setting').length, sent('mark').length]).toEqual([1, 0]);
  });

  test('with Kakao can be tried again after a failure', async () => {
    const login = jest.fn().mockRejectedValueOnce(new Error('cancel')).mockResolvedValue('token');
    await askedToSignIn(({ device }) => (device.services.signInToKakao = login));
    await tap('카카오 로그인');
    sees(/카카오 로그인을 마치지 못했어요/);
    await tap('카카오 로그인');
    sees('이해도 90%');
  });
});

describe('reading', () => {
  test('a long press and the quick switch mark without the sheet, and a removal can be undone', async () => {
    await startApp();
    await openSong();
    fireEvent(screen.getByLabelText('夢'), 'longPress');
    await tap('바로 담기', 'switch');
    await tap('涙');
    sees('이해도 80%');
    await tap(/^涙/);
    sees('이해도 90%');
    await tap('되돌리기');
    sees('이해도 80%');
  });

  test('the translation can be hidden, and furigana kept to the words being learned', async () => {
    await startApp({ marked: ['夢'] });
    await openSong();
    await tap('번역', 'switch');
    doesNotSee('꿈의 약속');
    await tap('보기 설정');
    await tap('배우는 단어만', 'radio');
    sees('ゆめ');
    doesNotSee('やくそく');
  });

  test('the checklist marks a whole level', async () => {
    await startApp();
    await openSong();
    await tap('단어 목록');
    await tap('N5 모두 담기');
    await tap('뒤로');
    sees('이해도 60%');
  });
});

describe('the video', () => {
  const sung = () => screen.queryByLabelText(/지금 부르는 중/)?.props['aria-label'];

  async function playing() {
    const app = await startApp();
    await openSong();
    await tap(/뮤직비디오/);
    const emit = event => act(() => app.device.player.emit(event));
    emit({ type: 'ready' });
    emit({ type: 'time', ms: 3200 });
    return { ...app, emit, lastCommand: () => app.device.player.commands.at(-1) };
  }

  test('highlights the sung line, by a timing offset that is remembered', async () => {
    const { emit, sent } = await playing();
    expect(sung()).toMatch(/^2번째/);
    await tap('싱크 맞추기');
    await tap('가사 늦게');
    emit({ type: 'time', ms: 3300 });
    expect(sung()).toMatch(/^1번째/);
    await wait(1000);
    expect(sent('offset')).toMatchObject([{ offsetMs: 500 }]);
  });

  test('seeks, loops, slows down, and pauses on leaving', async () => {
    const { emit, lastCommand } = await playing();
    await tap('한 줄 반복', 'switch');
    emit({ type: 'time', ms: 5100 });
    expect(lastCommand()).toEqual({ type: 'playFrom', ms: 3000 });
    await tap('4번째 줄부터 듣기');
    expect(lastCommand()).toEqual({ type: 'playFrom', ms: 7000 });
    await tap('느리게', 'switch');
    expect(lastCommand()).toEqual({ type: 'rate', rate: 0.75 });
    await tap('단어 목록');
    expect(lastCommand()).toEqual({ type: 'pause' });
  });

  test.each([
    ['a player error', ({ emit }) => emit({ type: 'error' }), /재생할 수 없어요/],
    ['going offline', ({ device }) => act(() => device.setOnline(false)), /오프라인이에요/],
  ])('after %s the lyrics work and nothing is highlighted', async (_, fail, message) => {
    fail(await playing());
    sees(message);
    expect(sung()).toBeUndefined();
    await tap('約束');
    sees(/맺을 약/);
  });
});

describe('review', () => {
  test('hides the reading until asked, and an undone grade is never sent', async () => {
    const { sent } = await startApp({ marked: ['夢', '涙'] });
    await tap('복습 시작하기');
    doesNotSee('ゆめ');
    await tap('정답 보기');
    ['ゆめ', '꿈', '夢の約束'].forEach(sees);
    await tap(/^쉬워요/);
    await wait(5000);
    await tap('방금 답 되돌리기');
    await tap('정답 보기');
    await tap(/^다시/);
    await wait(12_000);
    expect(sent('review')).toMatchObject([{ lemma: '夢', grade: 'again' }]);
    expect(screen.getByLabelText('방금 답 되돌리기')).toBeDisabled();
  });

  test('keeps to the daily goal, sums up, and retries the misses without grading them', async () => {
    const before = phone => phone.dispatch(changeSetting('dailyGoal', 2));
    const { sent } = await startApp({ marked: ['夢', '涙', '空'], before });
    sees(/새 단어 1개는 내일부터/);
    await tap('복습 시작하기');
    for (const name of ['정답 보기', /^다시/, '정답 보기', /^알아요/]) await tap(name);
    expect(screen.getByLabelText('정답률 50%')).toBeOnTheScreen();
    for (const name of ['놓친 1개 다시 보기', '정답 보기', '알아요', '홈으로']) await tap(name);
    await wait(1000);
    sees(/오늘 목표를 채웠어요/);
    expect(sent('review')).toHaveLength(2);
  });

  test('opens from a reminder, and says so when nothing is due', async () => {
    const { device } = await startApp();
    act(() => device.reminders.tap());
    await wait();
    sees('오늘은 복습할 단어가 없어요');
  });
});

describe('settings', () => {
  test('a denied permission shows the notice and leads to the system settings', async () => {
    const { device } = await startApp({ marked: ['夢'] });
    device.reminders.allowed = 'denied';
    await tap('설정');
    await tap(/^복습 알림/, 'switch');
    await tap('설정 열기');
    await wait(2000);
    expect(device.reminders.calls.slice(-3)).toEqual([
      ['requestPermission'],
      ['openSettings'],
      ['schedule', '20:00', 0],
    ]);
  });

  test('a bad goal gets an inline error, and a good one is saved', async () => {
    await startApp();
    await tap('설정');
    await tap(/^하루 목표/);
    await type(/새 단어 수/, '0');
    await tap('저장하기');
    sees(/1부터 200 사이/);
    await type(/새 단어 수/, '35');
    await tap('저장하기');
    sees('새 단어 35개');
  });

  test('offline, signing out warns of unsent records and deletion fails inline', async () => {
    await startApp({ marked: ['夢'], before: (_, backend) => (backend.failure = 'timeout') });
    await tap('설정');
    await tap('로그아웃');
    sees(/보내지 못한 기록이 4개/);
    await tap('취소');
    await tap('계정 삭제');
    await tap('영구 삭제하기');
    sees(/인터넷에 연결되지 않았어요/);
  });
});

test('an empty karaoke list says so', async () => {
  await startApp({ isGuest: true });
  await tap('노래방 신곡');
  sees('이때 나온 신곡이 없어요');
});

test('a screen that throws leaves the outbox intact and a way home', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const { backend, sent } = await startApp({
    marked: ['夢'],
    before({ device }, unreachable) {
      unreachable.failure = 'timeout';
      device.services.TimePicker = () => {
        throw new Error('A broken screen');
      };
    },
  });
  await tap('학습 달력');
  backend.failure = null;
  await tap('홈으로 돌아가기');
  await wait(6000);
  sees('복습 시작하기');
  expect(sent('mark')).toHaveLength(1);
  logged.mockRestore();
});
