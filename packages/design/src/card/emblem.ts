import type { CardGrade } from '@hansojeol/study';
import { GRADE_LOOKS } from './looks';
import { boundsOf, circle, scaled } from './shapes';
import { drawing, fill, rounded, stroke, transformed, type Circle, type Defs } from './svg';

/** Two beamed quavers, for a medal of radius 100 at the origin. */
const NOTES = [
  'M-20-30L36-43V20H25V-19L-9-11V30H-20Z',
  circle({ x: -25, y: 30, r: 16 }),
  circle({ x: 20, y: 20, r: 16 }),
];

export function emblem(defs: Defs, grade: CardGrade, around: Circle): string {
  const { medal, color, glow, shade, ink } = GRADE_LOOKS[grade];
  const metal = defs.linear(boundsOf(around), [
    [0, '#FFFFFF'],
    [0.45, color],
    [1, glow],
  ]);
  return [
    fill(medal(around), metal),
    stroke(medal(around), shade, Math.min(2.5, around.r / 11)),
    stroke(circle(scaled(around, 0.7)), shade, around.r / 28, 0.55),
    transformed(
      `translate(${around.x} ${around.y}) scale(${rounded(around.r / 108)})`,
      ...NOTES.map(part => fill(part, ink)),
    ),
  ].join('');
}

export const emblemSvg = (grade: CardGrade) =>
  drawing({ width: 48, height: 48 }, defs => [emblem(defs, grade, { x: 24, y: 24, r: 22.5 })]);
