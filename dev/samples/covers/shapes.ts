export const SIZE = 800;

/** SVG fragments from back to front, by the song's slug. */
export type Covers = Record<string, string[]>;

export const rect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const stroke = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const faded = (opacity: number, ...parts: string[]) =>
  `<g opacity="${opacity}">${parts.join('')}</g>`;

export const placed = (
  { x, y, scale = 1, turn = 0 }: { x: number; y: number; scale?: number; turn?: number },
  ...parts: string[]
) => `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${parts.join('')}</g>`;

export const repeated = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Spreads a motif above `depth`. Irrational steps look random, never clump and never change. */
export const scattered = (count: number, depth: number, motif: string, twist = 0) =>
  repeated(count, index =>
    placed(
      {
        x: ((index * 0.7549 + 0.1) % 1) * SIZE + Math.sin(index * index) * 24,
        y: ((index * 0.5698 + 0.1) % 1) * depth,
        scale: 0.45 + ((index * 0.618) % 1) * 0.75,
        turn: index * twist,
      },
      motif,
    ),
  );
