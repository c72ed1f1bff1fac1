import { withHangul } from '../corrections/forLearners';
import { loadDictionary } from '../dictionary';
import { loadKanjiIndex } from '../furigana';
import { createLexicon, readShippedEntries, withOwnEntries, type LexiconEntry } from '../lexicon';
import { analyseLines, type Resources } from './analyseLines';
import { listInflections } from './lattice/inflections';
import { loadIpadic } from './lattice/ipadic';
import { createLyricSource } from './lattice/lyricSource';
import { createVocabulary } from './lattice/vocabulary';
import {
  createJmdictWordList,
  createOwnWordList,
  createShippedWordList,
} from './lattice/wordLists';
import { createWordSource } from './lattice/wordSource';
import { refuseOversized } from './limits';
import { listReadings } from './listReadings';
import { readLiterary } from './tokens/readLiterary';
import type { Analyser } from './types';

export async function loadAnalyser(): Promise<Analyser> {
  const shippedEntries = await readShippedEntries();
  const dictionary = loadDictionary();
  const ipadic = loadIpadic();
  loadKanjiIndex();
  const lexicon = createLexicon(shippedEntries, dictionary);
  const listed = createShippedWordList(shippedEntries, lexicon);
  const inflections = listInflections(ipadic);
  const lastResort = createWordSource(createJmdictWordList(dictionary), inflections);
  const vocabulary = createVocabulary(
    createLyricSource(ipadic, lexicon, createWordSource(listed, inflections), lastResort),
  );
  const shipped: Resources = { ipadic, dictionary, lexicon, vocabularies: [vocabulary] };

  function including(entries: LexiconEntry[]): Resources {
    const { lexicon: merged, added } = withOwnEntries(lexicon, entries, dictionary);
    const own = createWordSource(
      createOwnWordList(added, createLexicon(added, dictionary)),
      inflections,
    );
    return { ...shipped, lexicon: merged, vocabularies: [vocabulary, createVocabulary(own)] };
  }

  return {
    analyse(lines, { entries = [] } = {}) {
      const texts = lines.map(({ text }) => text.normalize('NFC'));
      refuseOversized(texts);
      const resources = entries.length ? including(entries) : shipped;
      const tokensByText = analyseLines(texts, resources);
      const analysed = lines.map(({ translationKo, startMs, endMs }, index) => {
        const text = texts[index] ?? '';
        return { text, translationKo, startMs, endMs, tokens: tokensByText.get(text) ?? [] };
      });
      return readLiterary(analysed, resources.lexicon).map(withHangul);
    },
    readingsOf(name) {
      const text = name.normalize('NFC');
      refuseOversized([text]);
      return listReadings(text, shipped);
    },
  };
}
