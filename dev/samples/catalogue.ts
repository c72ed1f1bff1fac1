import { readFileSync } from 'node:fs';
import type { Genre } from '@hansojeol/study';

export interface SampleSong {
  slug: string;
  title: string;
  artist: string;
  genre: Genre;
  aliases: string[];
  artistAliases: string[];
  /** Made up: only the preview's video panel can play it. */
  videoId: string | null;
  hasLyrics: boolean;
}

const ORCHESTRA = { artist: 'サンプル楽団', artistAliases: ['샘플 악단'] };
const CIDERS = { artist: 'サンプル・サイダーズ', artistAliases: ['샘플 사이다즈'] };
const EXPLORERS = { artist: 'サンプル冒険団', artistAliases: ['샘플 모험단'] };
const STARGAZERS = { artist: 'サンプル天文部', artistAliases: ['샘플 천문부'] };
const CHOIR = { artist: 'サンプル電子合唱団', artistAliases: ['샘플 전자 합창단'] };

export const SAMPLE_SONGS: SampleSong[] = [
  {
    slug: 'night-train',
    title: '三番線の夜明け',
    aliases: ['3번 승강장의 새벽'],
    ...ORCHESTRA,
    genre: 'jpop',
    videoId: 'sample00001',
    hasLyrics: true,
  },
  {
    slug: 'rain-window',
    title: '晴れたら返す傘',
    aliases: ['날이 개면 돌려줄 우산'],
    ...ORCHESTRA,
    genre: 'jpop',
    videoId: 'sample00002',
    hasLyrics: true,
  },
  {
    slug: 'fireworks',
    title: '三秒遅れの花火',
    aliases: ['3초 늦은 불꽃놀이'],
    ...ORCHESTRA,
    genre: 'jpop',
    videoId: 'sample00003',
    hasLyrics: true,
  },
  {
    slug: 'seaside',
    title: 'しょっぱい追い風',
    aliases: ['짭짤한 순풍'],
    ...CIDERS,
    genre: 'jpop',
    videoId: 'sample00004',
    hasLyrics: true,
  },
  {
    slug: 'blank-map',
    title: '余白だらけの地図',
    aliases: ['여백투성이 지도'],
    ...EXPLORERS,
    genre: 'anime',
    videoId: 'sample00005',
    hasLyrics: true,
  },
  {
    slug: 'moon-post',
    title: '月の裏の郵便屋',
    aliases: ['달 뒷면의 우체부'],
    ...STARGAZERS,
    genre: 'anime',
    videoId: null,
    hasLyrics: true,
  },
  {
    slug: 'spring-desk',
    title: '窓から二列目',
    aliases: ['창가에서 둘째 줄'],
    ...STARGAZERS,
    genre: 'anime',
    videoId: 'sample00007',
    hasLyrics: true,
  },
  {
    slug: 'goldfish',
    title: '金魚鉢シティ',
    aliases: ['어항 시티'],
    ...CHOIR,
    genre: 'vocaloid',
    videoId: null,
    hasLyrics: true,
  },
  {
    slug: 'low-battery',
    title: '残り1%のココロ',
    aliases: ['남은 1%의 마음'],
    ...CHOIR,
    genre: 'vocaloid',
    videoId: 'sample00009',
    hasLyrics: true,
  },
  {
    slug: 'lighthouse',
    title: '灯台守の休日',
    aliases: ['등대지기의 휴일'],
    ...EXPLORERS,
    genre: 'anime',
    videoId: 'sample00010',
    hasLyrics: false,
  },
  {
    slug: 'snow-stop',
    title: '雪待ち停留所',
    aliases: ['눈을 기다리는 정류장'],
    ...STARGAZERS,
    genre: 'anime',
    videoId: 'sample00011',
    hasLyrics: false,
  },
  {
    slug: 'roof-cats',
    title: '屋根の上の猫会議',
    aliases: ['지붕 위의 고양이 회의'],
    ...CHOIR,
    genre: 'vocaloid',
    videoId: 'sample00012',
    hasLyrics: false,
  },
  {
    slug: 'cold-coffee',
    title:
      '冷めたコーヒーを温め直すあいだに考えた、君に言えなかった百のことについて (Acoustic Version)',
    aliases: ['식은 커피를 다시 데우는 동안 생각한, 너에게 말하지 못한 백 가지에 대하여'],
    ...CIDERS,
    genre: 'jpop',
    videoId: 'sample00013',
    hasLyrics: false,
  },
];

/** The song's bilingual LRC file, as an editor would hand it to publishing. */
export function sampleLyrics(slug: string): Buffer {
  return readFileSync(new URL(`lyrics/${slug}.lrc`, import.meta.url));
}
