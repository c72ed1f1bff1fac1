/** Path data that fills a box and stays inside it, since clipping is slow in every renderer. */
import { repeat } from './shapes';
import { rounded, type Box, type Point } from './svg';

export type Pattern = (box: Box, focus: Point) => string;

const CRESTS = 8;
const WAVE_GAP = 20;

export function waves({ x, y, width, height }: Box) {
  const step = width / CRESTS;
  const out = `q${step / 2} -12 ${step} 0${`t${step} 0`.repeat(CRESTS - 1)}`;
  const back = `q${-step / 2} 12 ${-step} 0${`t${-step} 0`.repeat(CRESTS - 1)}`;
  const count = Math.floor(height / WAVE_GAP);
  return repeat(count, wave => `M${x} ${y + (wave + 0.5) * WAVE_GAP}${out}v5${back}Z`);
}

const STREAK_GAP = 64;

/** Slanting bands, broad and fine by turns, like light on a sleeve of foil. */
export function streaks({ x, y, width, height }: Box) {
  const onTopOrRight = (along: number) =>
    `H${x + Math.min(along, width)}V${y + Math.max(0, along - width)}`;
  const left = (along: number) => x + Math.max(0, along - height);
  const bottom = (along: number) => y + Math.min(along, height);
  return repeat(Math.floor((width + height) / STREAK_GAP), band => {
    const from = band * STREAK_GAP;
    const to = from + (band % 2 ? 8 : 42);
    const start = `M${x + Math.min(from, width)} ${y + Math.max(0, from - width)}`;
    return `${start}${onTopOrRight(to)}L${left(to)} ${bottom(to)}H${left(from)}V${bottom(from)}Z`;
  });
}

const RAYS = 36;

export function sunburst(box: Box, focus: Point) {
  function towards(ray: number) {
    const angle = (ray / RAYS) * 2 * Math.PI;
    const [right, down] = [Math.cos(angle), Math.sin(angle)];
    const x = box.x + (right > 0 ? box.width : 0);
    const y = box.y + (down > 0 ? box.height : 0);
    const reach = Math.min((x - focus.x) / right, (y - focus.y) / down);
    return {
      edge: `${rounded(focus.x + reach * right)} ${rounded(focus.y + reach * down)}`,
      corner: `${x} ${y}`,
    };
  }
  return repeat(RAYS, ray => {
    const [from, to] = [towards(ray - 0.25), towards(ray + 0.25)];
    // The detour by the corner encloses nothing, unless the ray really spans that corner.
    return `M${focus.x} ${focus.y}L${from.edge}L${from.corner}L${to.edge}Z`;
  });
}
