import { memoize } from 'es-toolkit';
import { withHangul } from '../corrections/forLearners';
import { loadDictionary } from '../dictionary';
import { preloadKanjiReadings } from '../furigana';
import { createLexicon, readShippedEntries, withOwnEntries, type LexiconEntry } from '../lexicon';
import { analyseLine, type Resources } from './analyseLine';
import { listInflections } from './lattice/inflections';
import { loadIpadic } from './lattice/ipadic';
import { lyricSource } from './lattice/lyricSource';
import { createVocabulary } from './lattice/vocabulary';
import { dictionaryWords, ownWords, shippedWords } from './lattice/wordLists';
import { wordSource } from './lattice/wordSource';
import { refuseOversized } from './limits';
import { readingsOf } from './readingsOf';
import { readLiterary } from './tokens/readLiterary';
import type { Analyser } from './types';

/** Runs on the main thread while IPADIC is inflated on the thread pool. */
async function loadWords() {
  preloadKanjiReadings();
  const [dictionary, entries] = await Promise.all([loadDictionary(), readShippedEntries()]);
  const lexicon = createLexicon(entries, dictionary);
  return { dictionary, lexicon, listed: shippedWords(entries, lexicon) };
}

export async function loadAnalyser(): Promise<Analyser> {
  const [ipadic, { dictionary, lexicon, listed }] = await Promise.all([loadIpadic(), loadWords()]);
  const inflections = listInflections(ipadic);
  const lastResort = wordSource(dictionaryWords(dictionary), inflections);
  const vocabulary = createVocabulary(
    lyricSource(ipadic, lexicon, wordSource(listed, inflections), lastResort),
  );
  const shipped: Resources = { ipadic, dictionary, lexicon, vocabularies: [vocabulary] };

  function including(entries: LexiconEntry[]): Resources {
    const { lexicon: merged, added } = withOwnEntries(lexicon, entries, dictionary);
    const own = wordSource(ownWords(added, createLexicon(added, dictionary)), inflections);
    return { ...shipped, lexicon: merged, vocabularies: [vocabulary, createVocabulary(own)] };
  }

  return {
    analyse(sourceLines, { entries = [] } = {}) {
      const lines = sourceLines.map(line => ({ ...line, text: line.text.normalize('NFC') }));
      refuseOversized(lines.map(({ text }) => text));
      const resources = entries.length ? including(entries) : shipped;
      // Choruses repeat.
      const tokensOf = memoize((text: string) => analyseLine(text, resources));
      const analysed = lines.map(line => ({ ...line, tokens: tokensOf(line.text) }));
      return readLiterary(analysed, resources.lexicon).map(withHangul);
    },
    readingsOf(name) {
      const text = name.normalize('NFC');
      refuseOversized([text]);
      return readingsOf(text, shipped);
    },
  };
}
