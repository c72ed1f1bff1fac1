/** Each list holds patterns separated by spaces. */
const anyOf = (...lists: string[]) => `(?:${lists.join(' ').replaceAll(' ', '|')})`;
const pattern = (parts: TemplateStringsArray, ...values: string[]) =>
  new RegExp(String.raw(parts, ...values), 'iu');

const SECTION = anyOf(
  '(?:pre|post)?.?chorus verse bridge intro outro interlude instrumental refrain hook',
  '[a-e].?メロ (?:大|ラス|落ち)?サビ イントロ アウトロ [前間後]奏 \\d番',
  '[a-e].?멜로 후렴구? 사비 코러스 벌스 브[릿리]지 인트로 아웃트로 [전간후]주(?:.?중)? \\d.?절',
).replaceAll('.?', "[ '-]?");
/** Words that could be sung, so they are labels only inside brackets or after a mark. */
const DIRECTION = anyOf(
  'repeat solo guitar\\ssolo inst music applause rap end',
  '[繰く]り返し くりかえし リピート コーラス ブリッジ セリフ 台詞 音楽 拍手 ギターソロ',
  '반복 음악 박수 대사 랩',
);
/** What may follow a section's name: its number, how often to repeat it, closing marks. */
const COUNT = String.raw`(?:[^\p{L}]|(?<![a-z])[x回회번]|${DIRECTION})*`;

/** Roles that begin no lyric, so a space is enough to set the name apart. */
const WRITER = anyOf('作詞 作曲 編曲 訳詞 作词 编曲 작사 작곡 편곡');
const ROLE = anyOf(
  WRITER,
  '詞 词 曲 歌 唄 歌手 歌唱 歌詞 曲名 原曲 本家 翻訳 和訳 動画 映像 絵 演奏 調声 制作 発売日 出典',
  'タイトル アーティスト ボーカル アルバム イラスト',
  '제목 원제 곡명? 원곡 노래 가수 보컬 아티스트 앨범 발매일? 장르 가사 번역 해석 발음 독음 자막 싱크',
  '제작 영상 일러스트 역자 참고 tj ky 금영',
  'lyrics? lyricist words music composer composition arranger arrangement vocals? singer',
  'title artist album translation translator source illust(?:ration)? movie mix producer',
);
const PAGE_WORD = anyOf(
  '가사 원문 발음 독음 해석 번역 일본어 한국어 한글 보기 전체 j-?pop',
  '공감 댓글 쓰기 공유하기 신고하기 구독하기 인쇄 더보기 접기 펼치기 태그 반응형 조회수? 좋아요(?=.*[\\d공])',
);
const BLOG_TALK = anyOf(
  '(?<![가-힣])(?:오역|의역|직역|역주(?!행)|불펌|퍼가[실시지]) 출처.{0,4}(?:[:\\]]|표기|남겨|밝혀)',
  '저작[권자] 무단.?(?:전재|복제|도용) 포스팅 (?:네이버|제).블로그',
  '이웃.?추가 url.?복사 본문.?기타 존재하지.?않는.?(?:이미지|스티커) 카테고리의 노래방.?번호',
  '(?:댓글|공감|구독|좋아요).{0,12}(?:부탁|환영|[눌남][러겨].?주[세시])',
  '(?<![가-힣])가사.{0,4}(?:해석|번역|발음|독음|입니다)',
);

const LABELS = [
  pattern`^[^\p{L}]*(?:(?:last|final) )?${SECTION}${COUNT}$`,
  pattern`^[(<〈《]${SECTION}[ \d]*[:/-].*[)>〉》]$`,
  pattern`^[(<〈《【※*★☆♪~-][^\p{L}]*${DIRECTION}${COUNT}$`,
  /^[^\p{L}]*x ?\d+[^\p{L}]*$/iu,
  /^\[[a-z#]+:.*\]$/i,
  // Singers' names and the like; a bracketed Korean sentence is a translation.
  /^\[(?!.*[가-힣] [가-힣])[^\]]*\]$|^【(?!.*[가-힣] [가-힣])[^】ぁ-ゖ]*】$/,
];

const CREDITS = [
  pattern`^[^\p{L}]*${ROLE}(?:(?:[ ・·/&,]|and)*${ROLE}){0,4} ?[:\]】|]`,
  pattern`^[^\p{L}]*${WRITER}{1,3}[ ・·/&,-]`,
  /^(?:lyrics|words and music|music|written|composed|arranged|produced|translated|synced|subtitles|lrc|번역|자막) by[ .:]/i,
];

const PAGE_FURNITURE = [
  /https?:\/\/|www\.|\w\.(?:com|net|co\.kr|jp)\b|youtu\.be|[©ⓒ]|^copyright\b|all rights reserved/i,
  /^#[^\s#]+(?: *#[^\s#]+)*$|^@\w+$/,
  /^(?:\d{3}x\d{2,3}|\d*Embed|\d+ Contributors?.*|You might also like|SMALL|LIST)$/,
  /^\d{4}[.년] ?\d+[.월] ?\d+[.일]? ?(?:오[전후])?[\d :]*$/,
  /^(?:tj|ky|금영|태진)[^\p{L}]*\d{4,}/iu,
  pattern`^(?:[^\p{L}]*${PAGE_WORD})+[^\p{L}]*$`,
  pattern`${BLOG_TALK}`,
];

/** "1, 2, 3!" is sung, although it has no letter. */
const COUNT_IN = /^\d(?:[,、.・ ]+\d)+!*$/;
const LEADING_LABEL = pattern`^[\[(（【<]${SECTION}[ \d]*[\])）】>]`;
/** Notes around sung captions, a speaker's dash, and the ※ that marks a refrain. */
const OPENING_MARKS = /^(?:[♪♫♬♩🎵🎶※]+|- )/u;
const CLOSING_MARKS = /[♪♫♬♩🎵🎶※]{1,5}$/u;

const matches = (patterns: RegExp[], text: string) => {
  const narrow = text.replace(/[！-～\u3000]/g, char => char.normalize('NFKC')).trim();
  return patterns.some(each => each.test(narrow));
};

/** Whether the line names a writer, singer, translator or source. */
export const isCredit = (text: string) => matches(CREDITS, text);

/** Whether the line is neither sung nor a translation: a label, a credit or part of a web page. */
export function isDebris(text: string): boolean {
  if (!/(?![ーㄱ-ㅣ])\p{L}/u.test(text)) return !matches([COUNT_IN], text);
  return matches([...LABELS, ...CREDITS, ...PAGE_FURNITURE], text);
}

/** The line without a section label before it or marks around it. */
export function withoutOrnaments(line: string): string {
  const text = line.trim().replace(LEADING_LABEL, '').trim();
  const inner = text.replace(OPENING_MARKS, '').replace(CLOSING_MARKS, '');
  // A note that clings to the last word alone is the lyricist's: ルンルン♪.
  const isOrnament = OPENING_MARKS.test(text) || text.endsWith('※') || inner !== inner.trimEnd();
  return isOrnament ? inner.trim() : text;
}
