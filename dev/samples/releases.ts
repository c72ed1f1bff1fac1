import { addDays, CHAINS, partsOf, type Chain, type LocalDate } from '@hansojeol/study';
import { range, sortBy, uniq } from 'es-toolkit';
import type { Queries } from '../../apps/server/src/database/connect';
import type { Analysis } from '../../apps/server/src/editor/analysis';
import { importReleases } from '../../apps/server/src/karaoke/importReleases';
import { readReleaseList } from '../../apps/server/src/karaoke/readReleaseList';
import { SAMPLE_SONGS } from './catalogue';

const WEEKS = 10;

const TITLES = `
  始発前のパン工場 二度寝日和の行進曲 踏切とレモネード 渡り廊下の天気予報 片耳イヤホン同盟 自販機の灯りで待ってる
  鉛筆削りのワルツ 路線図にない駅 しおりを挟んだ夏 回送バスは星まで 消しゴム半分の勇気 ベランダ天文台
  朝焼けコインランドリー 迷子の方位磁針 木曜日の紙ひこうき係 未送信フォルダの海 靴ひもを結ぶ三秒 湯気の向こうのおかえり
  各駅停車ラプソディ 図書室の潜水艦 折りたたみ傘の言い分 ラムネ瓶の望遠鏡 四時間目のあくび 坂の上の電話ボックス
  おつりは流れ星で 留守番電話のくじら 歩道橋オーケストラ 冷蔵庫に貼った約束 風見鶏は振り向かない 五線譜の落とし物
  うたた寝シグナル 切手のいらない手紙 給水塔で会いましょう 砂時計を横にして 放課後プラネタリウム部 半音ずれたチャイム
  みかん箱の宇宙船 終点ひとつ手前 曇りガラスの似顔絵 目覚まし時計の反乱 裏表紙のつづき 真夜中の献立表
  水たまり横断計画 ポケットの中の北極星 引っ越し前夜のカレー 逆さまカレンダー 糸電話ロングディスタンス 非常階段のひまわり
  乾電池ふたつぶんの恋 忘れ物市のメリーゴーランド 雲の標本箱 三角定規と夕立 こたつ発、銀河行き 朝礼台のペンギン
  白線の内側で踊れ 屋上菜園セレナーデ 豆電球の凱旋 改札を抜けたら春 つま先立ちの地平線 ねじ巻き式の月曜日
  空き缶ドラムロール 八月三十二日の絵日記 マフラーの結び目 最後のページは白紙で
`
  .trim()
  .split(/\s+/);

const ARTISTS = [
  ...uniq(SAMPLE_SONGS.map(song => song.artist)),
  'サンプル軽音部',
  'ザ・サンプルズ',
  'SAMPLE少年合奏隊',
  'サンプルP(Feat.見本ボイス)',
  'サンプル放送委員会',
  'サンプル歌劇団',
];

const SHOWS = ['見本町の郵便探偵', '架空鉄道の車掌さん', 'ためし書き学園', '試作ロボと七つの灯台'];

/** Each chain has its own numbers and its own way of writing a tie-in. */
const STYLES: Record<Chain, { topNumber: number; tieIn(show: string, use: string): string }> = {
  tj: { topNumber: 59_990, tieIn: (show, use) => `(${show} ${use})` },
  ky: { topNumber: 79_990, tieIn: (show, use) => ` ("${show}"${use})` },
};

const inTurn = (choices: string[], turn: number) => choices[turn % choices.length] ?? '';

/** Newest first. */
const SONGS = [
  ...sortBy(SAMPLE_SONGS, [song => !song.hasLyrics]).map(song => ({
    ...song,
    hasTieIn: song.genre === 'anime',
  })),
  ...TITLES.map((title, index) => ({
    title,
    artist: inTurn(ARTISTS, index),
    hasTieIn: index % 3 === 0,
  })),
];

function listOf(chain: Chain, today: LocalDate): string {
  const { topNumber, tieIn } = STYLES[chain];
  const days = range(WEEKS * 7)
    .map(ago => addDays(today, -ago))
    .filter((day, ago) => ago === 0 || (partsOf(day).weekday % 6 !== 0 && ago % 5 !== 4));
  const rows = SONGS.map(({ title, artist, hasTieIn }, index) => {
    // The latest days are the busiest, and KY follows TJ by a day with every third song.
    const turn = Math.floor((index / SONGS.length) ** 1.3 * (days.length - 1));
    const day = days[turn + (chain === 'ky' && index % 3 === 2 ? 1 : 0)];
    const note = hasTieIn
      ? tieIn(inTurn(SHOWS, index), inTurn(['OP', 'ED', 'OP', 'OST', 'ED'], index))
      : '';
    return [topNumber - 7 * index, title + note, artist, day].join('\t');
  });
  return ['곡번호\t곡명\t가수\t등록일', ...rows].join('\n');
}

/** Invented releases of both chains up to today, brought in as an editor's files would be. */
export async function importSampleReleases(db: Queries, analysis: Analysis, today: LocalDate) {
  for (const chain of CHAINS) {
    const list = await readReleaseList(Buffer.from(listOf(chain, today)), { chain });
    await importReleases(db, analysis, list, { all: true });
  }
}
