import type { CardGrade, CardKind } from '@hansojeol/study';

export interface GradeLook {
  name: string;
  /** Legible on the stage. */
  color: string;
  glow: string;
}

export const GRADE_LOOKS: Record<CardGrade, GradeLook> = {
  bronze: { name: '브론즈', color: '#E0A074', glow: '#C4672F' },
  silver: { name: '실버', color: '#CDD5E2', glow: '#7F9BD1' },
  gold: { name: '골드', color: '#F5CE5A', glow: '#E8A817' },
};

export const KIND_NAMES: Record<CardKind, string> = { song: '노래 카드', artist: '아티스트 카드' };

/** The dark ground on which a card is shown off, in either colour scheme. */
export const STAGE = { background: '#0E0F12', text: '#F7F7F8', muted: '#B0B0B6' };

/** The one pen. Its width is measured in the signature's 1080 square. */
export const SIGNATURE_INK = { color: '#FFFFFF', width: 22 };
export const SIGNATURE_SIDE = 1080;
