import { buildStringSet, hasString } from '../../dictionary/stringSet';
import { hasPrefix } from '../../dictionary/trie';
import { describe, uninflected, type Candidate } from '../morpheme';
import { CONTRACTIONS } from '../rules/contractions';
import { EXTRA, EXTRA_ENDINGS, EXTRA_FINAL_PARTICLES } from '../rules/extraEndings';
import type { Source } from './vocabulary';

function findCandidate(ipadic: Source, descriptionPrefix: string): Candidate {
  const [spelling = ''] = descriptionPrefix.split(' ');
  const candidate = ipadic
    .spelled(spelling)
    .find(({ morpheme }) => describe(morpheme).startsWith(descriptionPrefix));
  if (!candidate) throw new Error(`No IPADIC morpheme matches "${descriptionPrefix}"`);
  return candidate;
}

/** The endings, particles and contractions that the rule tables add to IPADIC. */
export function createRuleSource(ipadic: Source): Source {
  const bySpelling = new Map<string, Candidate[]>();
  const addCandidate = (spelling: string, candidate: Candidate) =>
    bySpelling.set(spelling, [...(bySpelling.get(spelling) ?? []), candidate]);

  for (const [spelling, , follows, precedes, cost] of EXTRA_ENDINGS) {
    const morpheme = uninflected(spelling, spelling, '助動詞');
    addCandidate(spelling, {
      morpheme: { ...morpheme, conjugation: EXTRA, form: '基本形' },
      left: findCandidate(ipadic, follows).left,
      right: findCandidate(ipadic, precedes).right,
      cost,
    });
  }
  for (const [spelling, cost, context] of EXTRA_FINAL_PARTICLES) {
    const model = findCandidate(ipadic, 'かい 助詞,終助詞');
    addCandidate(spelling, {
      ...model,
      morpheme: uninflected(spelling, spelling, model.morpheme.tag),
      cost,
      surcharge: { cost: Infinity, exception: context },
    });
  }
  for (const [spelling, standardForm, cost, context] of CONTRACTIONS) {
    addCandidate(spelling, {
      ...findCandidate(ipadic, standardForm),
      cost,
      surcharge: { cost: Infinity, exception: context },
    });
  }

  const spellings = buildStringSet(bySpelling.keys());
  return {
    hasPrefix: prefix => hasPrefix(spellings, prefix),
    spelled: spelling => (hasString(spellings, spelling) && bySpelling.get(spelling)) || [],
  };
}
