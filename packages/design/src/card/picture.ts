import type { CardFace } from './face';
import { GRADE_LOOKS } from './looks';
import { frame, repeat } from './shapes';
import { evenStops, fill, image, rounded, stroke, type Box, type Defs } from './svg';

const BARS = 17;

/** A sound wave read off the title, so that no two songs without artwork look the same. */
function waveform(title: string, { x, y, width, height }: Box) {
  return repeat(BARS, bar => {
    const along = (bar + 1) / (BARS + 1);
    const noise = (((title.codePointAt(bar % title.length) ?? 1) * (bar + 3) ** 2) % 23) / 22;
    const reach = rounded(width * 0.27 * Math.sin(along * Math.PI) ** 1.5 * (0.25 + 0.75 * noise));
    return `M${rounded(x + width * (0.1 + 0.8 * along))} ${rounded(y + height / 2 - reach)}v${2 * reach}`;
  });
}

/** The wave is always drawn: it also shows while artwork loads, or cannot for want of a network. */
export function picture(defs: Defs, face: CardFace, box: Box): string {
  const { grade, title, artwork, signature } = face;
  const { shade, lacquer, foil } = GRADE_LOOKS[grade];
  return [
    fill(frame(box), defs.linear(box, evenStops([shade, lacquer, lacquer]))),
    stroke(
      waveform(title, box),
      defs.linear(box, evenStops(foil)),
      box.width / 44,
      signature ? 0.35 : 1,
    ),
    artwork ? image(artwork, box) : '',
  ].join('');
}
