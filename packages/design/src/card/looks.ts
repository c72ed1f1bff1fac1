import type { CardGrade, CardKind } from '@hansojeol/study';
import { streaks, sunburst, waves, type Pattern } from './patterns';
import { circle, hexagon, star, type Corner } from './shapes';
import type { Circle } from './svg';

interface GradeLook {
  name: string;
  /** Legible on the stage and on `lacquer`. */
  color: string;
  glow: string;
  /** The metal as light crosses it. `ink` is legible on all of it. */
  foil: string[];
  /** The metal in shadow. */
  shade: string;
  ink: string;
  lacquer: string;
  corner: Corner;
  medal: (around: Circle) => string;
  pattern: Pattern;
  sparkles: number;
}

export const GRADE_LOOKS: Record<CardGrade, GradeLook> = {
  bronze: {
    name: '브론즈',
    color: '#E8AA7E',
    glow: '#C4672F',
    foil: ['#F3CBA9', '#CE8A5B', '#EDBB95', '#D29163', '#F2C9A6', '#CB8656'],
    shade: '#8A4A24',
    ink: '#35180A',
    lacquer: '#24120D',
    corner: 'round',
    medal: circle,
    pattern: waves,
    sparkles: 0,
  },
  silver: {
    name: '실버',
    color: '#CDD5E2',
    glow: '#7F9BD1',
    foil: ['#F7F9FC', '#AEB8CB', '#E4DDF6', '#F7F9FC', '#B3BFD3', '#D5EEF0', '#F3EAF8', '#A9B4C9'],
    shade: '#5F6B84',
    ink: '#161D2E',
    lacquer: '#0F1526',
    corner: 'cut',
    medal: hexagon,
    pattern: streaks,
    sparkles: 2,
  },
  gold: {
    name: '골드',
    color: '#F5CE5A',
    glow: '#E8A817',
    foil: ['#FFF2B8', '#DDA526', '#FBE38A', '#FFF6CF', '#DFA92B', '#F7D668', '#FFF0B0', '#D69C1E'],
    shade: '#94650A',
    ink: '#2E1F02',
    lacquer: '#151006',
    corner: 'scooped',
    medal: around => star(around, 12, 0.84),
    pattern: sunburst,
    sparkles: 6,
  },
};

export const KIND_NAMES: Record<CardKind, string> = { song: '노래 카드', artist: '아티스트 카드' };

/** The dark ground on which a card is shown off, in either colour scheme. */
export const STAGE = { background: '#0E0F12', text: '#F7F7F8', muted: '#B0B0B6' };

/** The one pen. Its width is measured in the signature's 1080 square. */
export const SIGNATURE_INK = { color: '#FFFFFF', width: 22 };
export const SIGNATURE_SIDE = 1080;
