import { createRequire } from 'node:module';
import { join } from 'node:path';
import { TokenizerBuilder } from '@patdx/kuromoji';
import NodeDictionaryLoader from '@patdx/kuromoji/node';
import { withHangul } from '../corrections/forLearners';
import { furiganaOf } from '../furigana';
import { scriptOf, toHiragana } from '../japanese';
import { readShippedEntries, spellingsOf } from '../lexicon';
import type { AnalysedToken, Analyser } from './types';

export async function loadAnalyser(): Promise<Analyser> {
  const main = createRequire(import.meta.url).resolve('@patdx/kuromoji');
  const loader = new NodeDictionaryLoader({ dic_path: join(main, '../../dict') });
  const tokenizer = await new TokenizerBuilder({ loader }).build();
  const shipped = (await readShippedEntries()).reverse();
  const bySpelling = new Map(
    shipped.flatMap(entry => spellingsOf(entry).map(s => [s, entry] as const)),
  );

  const analyse: Analyser['analyse'] = (lines, { entries = [] } = {}) =>
    lines.map(line => {
      const text = line.text.normalize('NFC');
      const tokens: AnalysedToken[] = [];
      for (const run of text.matchAll(/[ぁ-ゖァ-ヺー々一-鿿]+/g)) {
        let charStart = run.index;
        for (const word of tokenizer.tokenize(run[0])) {
          const surface = word.surface_form;
          const base = word.basic_form === '*' ? surface : word.basic_form;
          const entry =
            entries.find(own => spellingsOf(own).includes(base)) ?? bySpelling.get(base);
          const reading = toHiragana(word.reading ?? surface);
          tokens.push({
            surface,
            lemma: entry?.lemma ?? base,
            reading,
            lemmaReading: entry?.reading ?? reading,
            meaningKo: entry?.meaningKo ?? '',
            jlpt: entry?.jlpt ?? 'none',
            script: scriptOf(surface),
            charStart,
            charEnd: charStart + surface.length,
            isParticle: word.pos.startsWith('助'),
            furigana: furiganaOf(surface, reading),
            forms: [],
          });
          charStart += surface.length;
        }
      }
      return withHangul({ ...line, text, tokens });
    });

  return {
    analyse,
    readingsOf: text => [
      text.replace(/[ぁ-ゖァ-ヺー々一-鿿]+/g, run =>
        toHiragana(
          tokenizer
            .tokenize(run)
            .map(word => word.reading ?? word.surface_form)
            .join(''),
        ),
      ),
    ],
  };
}
