export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Box = Point & Size;
export type Circle = Point & { r: number };
export type Stop = [offset: number, color: string, opacity?: number];

export const rounded = (value: number) => Math.round(value * 100) / 100;

export const boxAttributes = ({ x, y, width, height }: Box) =>
  `x="${x}" y="${y}" width="${width}" height="${height}"`;

export const fill = (path: string, paint: string, opacity = 1) =>
  `<path d="${path}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const stroke = (path: string, paint: string, width: number, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${rounded(width)}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const transformed = (transform: string, ...layers: string[]) =>
  `<g transform="${transform}">${layers.join('')}</g>`;

/** Covers the box. react-native-svg decodes no entities, so the address is percent-encoded. */
export const image = (href: string, box: Box) =>
  `<image ${boxAttributes(box)} preserveAspectRatio="xMidYMid slice" href="${href.replace(/["<>\\]/g, encodeURIComponent)}"/>`;

export const evenStops = (colors: string[]) =>
  colors.map((color, index): Stop => [rounded(index / (colors.length - 1)), color]);

const stopTag = ([offset, color, opacity = 1]: Stop) =>
  `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;

// In HTML an id means its first bearer, and a gradient on a hidden screen paints nothing.
let lastId = 0;

/** What one drawing refers to by id. No two drawings share an id. */
export class Defs {
  readonly tags: string[] = [];

  add(tag: string, attributes: string, content: string) {
    const id = `card-${++lastId}`;
    this.tags.push(`<${tag} id="${id}" ${attributes}>${content}</${tag}>`);
    return `#${id}`;
  }

  /** Runs from the box's top left corner to its bottom right. */
  linear({ x, y, width, height }: Box, stops: Stop[]) {
    const ends = `x1="${x}" y1="${y}" x2="${x + width}" y2="${y + height}"`;
    return this.gradient('linearGradient', ends, stops);
  }

  radial({ x, y, r }: Circle, stops: Stop[]) {
    return this.gradient('radialGradient', `cx="${x}" cy="${y}" r="${r}"`, stops);
  }

  clipped(path: string, ...layers: string[]) {
    const clip = this.add('clipPath', '', `<path d="${path}"/>`);
    return `<g clip-path="url(${clip})">${layers.join('')}</g>`;
  }

  // Android angles a gradient differently when it is measured against a shape's own bounds.
  private gradient(tag: string, geometry: string, stops: Stop[]) {
    const attributes = `gradientUnits="userSpaceOnUse" ${geometry}`;
    return `url(${this.add(tag, attributes, stops.map(stopTag).join(''))})`;
  }
}

export function drawing({ width, height }: Size, draw: (defs: Defs) => string[]): string {
  const defs = new Defs();
  const layers = draw(defs).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><defs>${defs.tags.join('')}</defs>${layers}</svg>`;
}
