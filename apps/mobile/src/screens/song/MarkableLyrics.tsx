import type { SongDetail, WordPlace } from '@hansojeol/study';
import { useCallback, useState } from 'react';
import { useAppStore } from '../../hooks/useStore';
import { Lyrics } from './lyrics/Lyrics';
import { useMarking } from './useMarking';
import { WordSheet } from './word/WordSheet';

interface Props {
  song: SongDetail;
  sungLine: number | null;
  onPlayLine?(index: number): void;
}

/** The lyrics, with the sheets that pressing a word opens. */
export function MarkableLyrics({ song, sungLine, onPlayLine }: Props) {
  const store = useAppStore();
  const { toggle, prompt } = useMarking(song);
  const [selectedWord, setSelectedWord] = useState<WordPlace | null>(null);

  const handleTap = useCallback(
    (word: WordPlace) => {
      if (store.getState().filters.isQuickMarking) toggle(word);
      else setSelectedWord(word);
    },
    [store, toggle],
  );

  return (
    <>
      <Lyrics
        song={song}
        sungLine={sungLine}
        onTap={handleTap}
        onLongPress={toggle}
        onPlayLine={onPlayLine}
      />
      {selectedWord && !prompt && (
        <WordSheet
          song={song}
          token={selectedWord.token}
          onToggle={() => toggle(selectedWord)}
          onClose={() => setSelectedWord(null)}
        />
      )}
      {prompt}
    </>
  );
}
