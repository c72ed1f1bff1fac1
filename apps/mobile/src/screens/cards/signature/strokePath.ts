export interface Point {
  x: number;
  y: number;
}

export type Stroke = [Point, ...Point[]];

const at = ({ x, y }: Point) => `${Math.round(x)} ${Math.round(y)}`;

/** Curves through the midpoints between samples, which hides the corners of a fast hand. */
export function strokePath([first, ...rest]: Stroke): string {
  const curves = rest.map((point, index) => {
    const next = rest[index + 1] ?? point;
    return `Q${at(point)} ${at({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  // A path of no length draws nothing on some phones, and a tap should leave a dot.
  return `M${at(first)}l0.5 0${curves.join('')}`;
}
