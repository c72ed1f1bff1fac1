export interface Verse {
  text: string;
  sound: string;
  meaning: string;
}

/** Lines written for these tests, spelled with the habits of several kinds of fan. */
export const VERSES: Verse[] = [
  ['始発の窓に頬を寄せて', '시하츠노 마도니 호오오 요세테', '첫차 창문에 뺨을 기대고'],
  ['二人で数えた駅の名前', '후타리데 카조에타 에키노 나마에', '둘이서 세었던 역 이름'],
  ['まだ忘れられないよ', '마다 와스레라레나이요', '아직 잊을 수 없어'],
  ['朝が来るまで歌っていた', '아사가 쿠루마데 우탓테이타', '아침이 올 때까지 노래하고 있었어'],
  ['君はいつも遠くへ行く', '기미와 이쯔모 토-쿠에 유꾸', '너는 언제나 멀리 가'],
  ['ずっと待っているから', '즛또 맛떼이루까라', '계속 기다리고 있을 테니까'],
  ['冷めたコーヒーとメロディー', '사메타 코ー히ー토 멜로디', '식은 커피와 멜로디'],
  ['Baby 君に会いたい', 'Baby 키미니 아이타이', 'Baby 너를 만나고 싶어'],
  ['運命(さだめ)なら笑おう', '사다메나라 와라오오', '운명(運命)이라면 웃자'],
  ['海が見える', '우미가 미에루', '바다가 보인다'],
  ['さよなら、またね', '사요나라, 마타네', '안녕, 또 봐'],
  ['時間だ', '지칸다', '시간이다'],
  ['愛', '아이', '사랑'],
  ['自暴自棄', '지보오지키', '자포자기'],
  ['夢の中', '유메노 나카', '꿈속'],
  ['ラララ', '라라라', '라라라'],
].map(([text, sound, meaning]) => ({ text, sound, meaning }));

/** The verses with enough kana to show by themselves which Hangul row is their sound. */
export const TELLING_VERSES = VERSES.slice(0, 11);

const pad = (value: number, length = 2) => String(Math.floor(value)).padStart(length, '0');

export const lrcStamp = (ms: number) =>
  `[${pad(ms / 60_000)}:${pad((ms / 1000) % 60)}.${pad((ms % 1000) / 10)}]`;

export const cueTiming = (startMs: number, endMs: number, mark = ',') =>
  [startMs, endMs]
    .map(ms => `00:${pad(ms / 60_000)}:${pad((ms / 1000) % 60)}${mark}${pad(ms % 1000, 3)}`)
    .join(' --> ');
