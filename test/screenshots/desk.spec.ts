import { expect, test } from '@playwright/test';
import { saveArtwork } from '../../apps/server/src/catalog/artwork';
import { grantEditor } from '../../apps/server/src/editor/access/editors';
import { importDictionary } from '../../apps/server/src/editor/lexicon/dictionaries';
import { searchSongs } from '../../apps/server/src/search/search';
import { sampleArtwork } from '../../dev/samples/artwork';
import { listReleases } from '../browser/support/releases';
import { deskWindow, LAPTOP } from '../desk/deskWindow';
import { editorAt } from '../desk/editor';
import { startTestServer } from '../support/server';
import { capture } from './capture';

const EDITOR = 'editor@hansojeol.test';

const LYRICS = `時計の針が止まる頃
시곗바늘이 멈출 무렵
月の裏側に灯りがつく
달 뒤편에 불이 켜진다
ルミネラの空を見上げて
루미네라의 하늘을 올려다보며
明日の風を待っていた
내일의 바람을 기다렸어
Fly me to the morning
運命(さだめ)なんて忘れられなかった
月の裏側に灯りがつく
달 뒤편에 불이 켜진다
小さな手紙を届けに行こう
작은 편지를 전하러 가자`;

const RELEASES = `곡번호,곡명,가수,등록일
68101,三番線の夜明け,あおぞら隊,2026-11-18
52102,Blue Hour,Paper Moon,2026-11-18
68103,さよならメトロノーム(週末の魔法使い ED),あおぞら隊,2026-11-19
52104,첫눈 오는 날,겨울 악단,2026-11-19`;

async function addDemand(server) {
  const artworkId = await saveArtwork(server.db, await sampleArtwork('night-train'));
  const artist = 'サンプル楽団';
  const song = await server.publish({
    title: '三番線の夜明け',
    artist,
    artworkId,
    artistAliases: ['샘플 악단'],
  });
  await listReleases(server, 'tj', [
    ['68001', '放課後のシグナル', '2026-11-02', 'ひまわり通信'],
    ['68002', '真夜中のソーダ', '2026-11-02', 'ひまわり通信'],
  ]);
  const greyed = await searchSongs(server.db, 'ひまわり通信');
  for (const [nth, lemma, fault] of [
    [0, '刹那', 'meaning'],
    [0, '刹那', 'level'],
    [1, '花火', 'reading'],
  ]) {
    const { token } = await server.signIn();
    await server.call(`PUT /v1/song-requests/${greyed[nth].id}`, { token });
    await server.call('POST /v1/word-reports', { token, json: { songId: song.id, lemma, fault } });
  }
  await importDictionary(server.db, {
    title: '샘플 사전',
    revision: '2026.11',
    attribution: 'CC BY-SA 4.0',
    suggestions: [{ term: 'ルミネラ', reading: 'るみねら', meaningKo: '루미네라 (빛의 도시)' }],
  });
}

async function signingIn(desk, shoot, server) {
  await grantEditor(server.db, EDITOR);
  await desk.page.goto(`${server.url}/desk`);
  await shoot('sign-in', '인증 코드 받기');
  await desk.submit('이메일', EDITOR);
  await desk.submit('인증 코드', '12');
  await shoot('sign-in-error', '숫자 6자리를 입력해 주세요');
  await desk.submit('인증 코드', server.codeFor(EDITOR));
  await shoot('home-empty', '살펴볼 신고가 없어요');
  await desk.click('사전', 'link');
  await shoot('lexicon-empty', '여기에 모여요');
  await desk.page.route('**/api/songs', route => route.abort(), { times: 1 });
  await desk.click('노래', 'link');
  await shoot('songs-error', '서버에 연결할 수 없어요');
  await desk.click('할 일', 'link');
}

async function drafting(desk, shoot, server) {
  await server.services.desk.worker.run('warmUp');
  await desk.press('n');
  await desk.upload('cover.png', await sampleArtwork('moon-post'));
  await shoot('lyrics-error', '텍스트 파일이 아니거나');
  await desk.submit('가사', LYRICS, 'Control+Enter');
  await desk.step('공개');
  await shoot('publishing-blocked', '아직 공개할 수 없어요');
  await desk.step('싱크');
  await shoot('timing-no-video', '영상 주소 넣기');

  await desk.step('곡 정보');
  await desk.field('제목').fill('三番線の夜明け');
  await desk.field('아티스트').fill('샘플 악단');
  await desk.field('YouTube 영상').fill('youtube');
  await desk.sees('비슷한 노래가 이미 있어요');
  await shoot('details-duplicate', '혹시');
  await desk.click(/^혹시/);
  await desk.field('제목').fill('月の裏側の郵便局');
  await desk.submit('다른 제목', '달 뒤편의 우체국');
  await desk.field('YouTube 영상').fill('https://www.youtube.com/watch?v=sample00001');
  await desk.click(/아동용/, 'checkbox');
  await desk.click('보컬로이드', 'radio');
  await desk.upload('cover.png', await sampleArtwork('moon-post'));
  await desk.sees('빼기');
  await shoot('details', '저장됨');

  await desk.step('단어');
  await desk.click('つく');
  await desk.click(/点く/);
  await shoot('words-doubt', '소리가 같은 단어');
  await desk.press('Enter');
  await desk.sees('샘플 사전');
  await desk.press('Alt+1');
  await shoot('words-missing', '뜻이 없어요');
  await desk.press('Enter');
  await desk.isAtWord('明日');
  await desk.click('忘れられなかった');
  await desk.click('나누기');
  await shoot('words-split', '가능');
  await desk.press('ArrowUp');
  await desk.isAtWord('明日');
  await desk.press('Enter');
  await shoot('words-done', '확인할 단어가 없어요');

  await desk.step('해석');
  await shoot('translations', '한꺼번에 붙여넣기');
  await desk.click('한꺼번에 붙여넣기');
  await desk.field('노래 전체의 해석').fill('시곗바늘이 멈출 무렵\n달 뒤편에 불이 켜진다');
  await desk.click('채우기');
  await shoot('translations-block', '해석은 2줄이에요');
  await desk.press('Escape');

  await desk.step('가사');
  await desk.submit(
    '가사',
    `${await desk.field('가사').inputValue()}\n夢の続きへ`,
    'Control+Enter',
  );
  await shoot('lyrics-replaced', '되돌리기');

  await desk.step('싱크');
  await desk.stampAt(7.4, 12.1, 16.8, 21.5);
  await shoot('timing', '0:21.5');
  await desk.isSaved();
  await desk.page.evaluate(() => globalThis.player.emit('onError', 150));
  const rival = await editorAt(server, 'second@hansojeol.test');
  await rival.type(await rival.open((await rival.call('GET /drafts'))[0]), {
    rightsNote: '작사가에게 메일로 허락받음',
  });
  await desk.press('ArrowUp', 'ArrowLeft');
  await shoot('timing-conflict', '먼저 고쳤어요');
  await desk.click('내가 고친 칸만 덮어쓰기');
  await desk.isSaved();
}

async function publishing(desk, shoot) {
  await desk.click('할 일', 'link');
  await desk.sees('月の裏側の郵便局');
  await shoot('home', '刹那');
  await desk.click(/月の裏側の郵便局/, 'link');
  await desk.step('공개');
  await shoot('publishing', '공개할 준비가 됐어요');
  await desk.click('공개하기');
  await shoot('song', '공개했어요');
  await desk.click('내리기');
  await shoot('song-take-down', '이 노래를 내릴까요?');
  await desk.role('dialog').getByRole('button', { name: '내리기' }).click();
  await shoot('song-taken-down', '내린 노래예요');
  await desk.click('노래', 'link');
  await shoot('songs', '가사 비공개');
  await desk.click('사전', 'link');
  await shoot('lexicon', '루미네라');
  await desk.click('고치기');
  await shoot('lexicon-entry', '저장하기');
  await desk.submit('뜻', '빛의 도시');
  await desk.sees(/^빛의 도시$/);
  await desk.click('할 일', 'link');
  await desk.click('고치기');
  await desk.isAtWord('刹那');
}

async function karaoke(desk, shoot) {
  await desk.click('노래방', 'link');
  await desk.upload(
    'tj-11월.csv',
    Buffer.from(`${RELEASES}\n68105,,あおぞら隊,2026-11-19\n68106,ゆめ,あおぞら隊,11월 40일`),
  );
  await shoot('karaoke-errors', '2개 행을 읽지 못해');
  await desk.upload('tj-11월.csv', Buffer.from(RELEASES));
  await expect(desk.role('button', '2곡 가져오기')).toBeEnabled();
  await desk.click('Blue Hour 가져오기', 'checkbox');
  await desk.role('combobox').selectOption({ index: 1 });
  await shoot('karaoke-preview', '일본 곡인가요?');
  await desk.click('3곡 가져오기');
  await shoot('karaoke-done', '추가 3곡');
}

test.use({ viewport: LAPTOP, deviceScaleFactor: 1 });

let server;
test.beforeAll(async () => void (server = await startTestServer()));
test.afterAll(() => server.stop());

test("the editor's desk", async ({ page }, { project }) => {
  test.skip(/320|large/.test(project.name), 'The desk has one size.');
  test.slow();
  const desk = await deskWindow(page, server);

  async function shoot(name, awaited) {
    await desk.sees(awaited);
    await expect(desk.role('status', '불러오는 중')).toHaveCount(0);
    await capture(page, `desk-${name}`);
  }

  await signingIn(desk, shoot, server);
  await addDemand(server);
  await drafting(desk, shoot, server);
  await publishing(desk, shoot);
  await karaoke(desk, shoot);
  expect(desk.faults).toEqual([]);
});
