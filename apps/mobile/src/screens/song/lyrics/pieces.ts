import type { LyricLine, Token } from '@hansojeol/study';

/** What stays together when a line wraps: a word with its punctuation, or one English word. */
export interface Piece {
  before: string;
  token?: Token;
  after: string;
}

const CLOSING = /^[^\p{L}\p{N}\p{Ps}\p{Pi}\s]{0,4}\s*/u;
const OPENING = /[\p{Ps}\p{Pi}]*$/u;

export function piecesOf({ text, tokens }: Pick<LyricLine, 'text' | 'tokens'>): Piece[] {
  const pieces: Piece[] = [];

  function addGap(gap: string) {
    const last = pieces.at(-1);
    if (last) last.after = gap.match(CLOSING)?.[0] ?? '';
    const words = gap.slice(last?.after.length).match(/\S+\s*|\s+/g) ?? [];
    pieces.push(...words.map(word => ({ before: word, after: '' })));
  }

  let end = 0;
  for (const token of tokens) {
    const gap = text.slice(end, token.charStart);
    const split = gap.search(OPENING);
    addGap(gap.slice(0, split));
    pieces.push({ before: gap.slice(split), token, after: '' });
    end = token.charEnd;
  }
  addGap(text.slice(end));
  return pieces;
}
