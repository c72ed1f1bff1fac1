import { useMutation } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { useState } from 'react';
import { useSearchParams } from 'wouter';
import type { WordEdit } from '../../../../drafts/wire';
import { Empty } from '../../kit/Empty';
import { KeyGuide } from '../../kit/KeyGuide';
import { useKeys } from '../../kit/useKeys';
import type { StepProps } from '../draftSession';
import { draftApi } from '../openSession';
import { LyricSheet } from './LyricSheet';
import { concernOf, placeAfter, placeBefore, stopsIn, wordsIn, type Place } from './stops';
import { WordForm } from './WordForm';

const KEYS = {
  '확인할 단어': ['↑', '↓'],
  '모든 단어': ['Alt', '↑', '↓'],
  '후보 고르기': ['Alt', '1–9'],
  '노래 전체에 적용': ['Shift', '↵'],
};

export function WordsStep({ draft: { id, lines }, session }: StepProps) {
  const [search] = useSearchParams();
  const [words, stops] = [wordsIn(lines), stopsIn(lines)];
  const [place, setPlace] = useState<Place | undefined>(
    words.find(({ word }) => word.lemma === search.get('lemma')) ?? stops[0],
  );
  const tokens = (place && lines[place.line]?.tokens) ?? [];
  const token = place && tokens[place.token];

  const editing = useMutation({
    async mutationFn(edit: WordEdit) {
      const movesOn = edit.type === 'correct' && token && concernOf(token);
      const changed = await session.change(revision =>
        parseResponse(draftApi.words.$post({ param: { id }, json: { revision, edit } })),
      );
      if (movesOn) setPlace(placeAfter(stopsIn(changed.lines), edit));
      if (edit.type === 'reset') setPlace({ line: edit.line, token: 0 });
    },
  });

  function select(next?: Place) {
    if (!editing.isPending) editing.reset();
    setPlace(next);
  }

  useKeys(
    {
      ArrowDown: () => select(placeAfter(stops, place) ?? place),
      ArrowUp: () => select(placeBefore(stops, place) ?? place),
      'Alt+ArrowDown': () => select(placeAfter(words, place)),
      'Alt+ArrowUp': () => select(placeBefore(words, place)),
    },
    'select, [type=radio]',
  );

  return (
    <div className="split">
      <div className="main-pane">
        <LyricSheet lines={lines} selected={place} onSelect={select} />
        <KeyGuide keys={KEYS} />
      </div>
      <section className="side-pane" aria-label="단어 고치기">
        {place && token ? (
          <WordForm
            key={JSON.stringify([place.line, token])}
            place={{ line: place.line, token: place.token }}
            token={token}
            next={tokens.find(({ charStart }) => charStart === token.charEnd)}
            editing={editing}
          />
        ) : (
          <Empty icon="check">
            <strong role="status">
              확인할 단어가 {stops.length > 0 ? `${stops.length}개 남았어요` : '없어요'}
            </strong>
            <p>가사에서 단어를 누르면 고칠 수 있어요.</p>
          </Empty>
        )}
      </section>
    </div>
  );
}
