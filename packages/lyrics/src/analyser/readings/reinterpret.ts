import type { Lexicon } from '../../lexicon';
import { combinePatterns } from '../combinePatterns';
import { matchOf } from '../matchOf';
import { memoizePerMorpheme } from '../memoizePerMorpheme';
import { describe, replaceMorpheme, type Morpheme, type Piece } from '../morpheme';
import { REINTERPRETATIONS } from '../rules/reinterpretations';
import { surroundings, type Step } from '../step';

/** Most morphemes match no rule, which one pattern tells quickly. */
const HAS_RULE = combinePatterns(REINTERPRETATIONS.map(({ from }) => from));

const findRules = memoizePerMorpheme((lexicon, morpheme) => {
  const description = `${describe(morpheme)} ${matchOf(lexicon, morpheme)?.forms.join() ?? ''}`;
  if (!HAS_RULE.test(description)) return [];
  return REINTERPRETATIONS.filter(({ from }) => from.test(description));
});

const fits = (pattern?: RegExp, piece?: Piece) =>
  !pattern || (!!piece && pattern.test(describe(piece.morpheme)));

/** A noun that only derives from a verb's stem is no better than that stem. */
function isListed(morpheme: Morpheme, lexicon: Lexicon): boolean {
  const match = matchOf(lexicon, morpheme);
  return !!match && (!!morpheme.form || !match.forms.length);
}

/** Corrects parts of speech that IPADIC, which sees only two morphemes at a time, gets wrong. */
export const reinterpret: Step = (pieces, { text, lexicon }) =>
  pieces.map((piece, index) => {
    if (piece.rivals.length < 2) return piece;
    for (const { to, around, previous, next } of findRules(lexicon, piece.morpheme)) {
      if (around && !around.test(surroundings(text, piece.start, piece.end))) continue;
      if (!fits(previous, pieces[index - 1]) || !fits(next, pieces[index + 1])) continue;
      const fitting = piece.rivals.filter(
        ({ morpheme }) => to.test(describe(morpheme)) && isListed(morpheme, lexicon),
      );
      const rival =
        fitting.find(({ morpheme }) => morpheme.form === piece.morpheme.form) ?? fitting[0];
      if (rival) return replaceMorpheme(piece, rival.morpheme);
    }
    return piece;
  });
