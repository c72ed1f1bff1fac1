/** Path data. Angles are in turns, clockwise from the top. */
import { rounded, type Box, type Circle } from './svg';

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const inset = ({ x, y, width, height }: Box, by: number): Box => ({
  x: x + by,
  y: y + by,
  width: width - 2 * by,
  height: height - 2 * by,
});

export const boundsOf = ({ x, y, r }: Circle): Box => inset({ x, y, width: 0, height: 0 }, -r);

export const scaled = (around: Circle, by: number): Circle => ({
  ...around,
  r: rounded(around.r * by),
});

function pointOn({ x, y, r }: Circle, turn: number) {
  const angle = turn * 2 * Math.PI;
  return `${rounded(x + r * Math.sin(angle))} ${rounded(y - r * Math.cos(angle))}`;
}

export const circle = ({ x, y, r }: Circle) =>
  `M${rounded(x - r)} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

/** `waist` is how far out the notches between the points reach, as a share of the radius. */
export const star = (around: Circle, points: number, waist: number) =>
  `M${pointOn(around, 0)}${repeat(
    points,
    point =>
      `L${pointOn(scaled(around, waist), (point + 0.5) / points)}L${pointOn(around, (point + 1) / points)}`,
  )}Z`;

export const hexagon = (around: Circle) => star(around, 3, 1);

export const sparkle = (around: Circle) =>
  `M${pointOn(around, 0)}${repeat(
    4,
    arm => `Q${pointOn(scaled(around, 0.12), (arm + 0.5) / 4)} ${pointOn(around, (arm + 1) / 4)}`,
  )}Z`;

export const wedge = (around: Circle, turn: number, spread: number) =>
  `M${around.x} ${around.y}L${pointOn(around, turn - spread / 2)}A${around.r} ${around.r} 0 0 1 ${pointOn(around, turn + spread / 2)}Z`;

const CORNERS = {
  round: (size: number) => `a${size} ${size} 0 0 1 `,
  cut: () => 'l',
  scooped: (size: number) => `a${size} ${size} 0 0 0 `,
};

export type Corner = keyof typeof CORNERS;

export function frame({ x, y, width, height }: Box, size = 0, corner: Corner = 'round') {
  const turn = (right: number, down: number) =>
    size > 0 ? `${CORNERS[corner](size)}${right * size} ${down * size}` : '';
  const across = width - 2 * size;
  const along = height - 2 * size;
  return `M${x + size} ${y}h${across}${turn(1, 1)}v${along}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-along}${turn(1, -1)}Z`;
}
