import type { PartOfSpeech } from '@hansojeol/lyrics/lexicon';
import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { attempt } from 'es-toolkit';
import { parseResponse } from 'hono/client';
import { useState } from 'react';
import type { ValidationError } from 'yup';
import {
  wordSchema,
  type DraftToken,
  type Scope,
  type Word,
  type WordEdit,
} from '../../../../drafts/wire';
import { likelyPartOfSpeech, PART_OF_SPEECH_NAMES } from '../../../../lexicon/partsOfSpeech';
import { api } from '../../api';
import { Button } from '../../kit/Button';
import { Choices } from '../../kit/Choices';
import { Field } from '../../kit/Field';
import { Form } from '../../kit/Form';
import { Problem } from '../../kit/Problem';
import { useKeys } from '../../kit/useKeys';
import { useSettled } from '../../kit/useSettled';
import { LEVEL_NAMES } from '../../kit/wording';
import { Boundaries } from './Boundaries';
import { OptionList } from './OptionList';
import { isSamePlace, type Place } from './stops';
import { WordHeading } from './WordHeading';
import { optionsFor, usualScope, withChanges, wordOf } from './wordOptions';

const SCOPE_NAMES: Record<Scope, string> = {
  place: '이 자리만',
  song: '노래 전체',
  lexicon: '사전에도',
};

interface Props {
  place: Place;
  token: DraftToken;
  /** The word that follows with nothing in between. */
  next?: DraftToken;
  editing: UseMutationResult<void, Error, WordEdit>;
}

export function WordForm({ place, token, next, editing }: Props) {
  const [word, setWord] = useState(wordOf(token));
  const [scope, setScope] = useState(usualScope(token));
  const [chosenPos, setPos] = useState<PartOfSpeech>();
  const [fault, setFault] = useState<ValidationError | null>(null);
  const lemma = useSettled(word.lemma);
  const { data: suggestions = [] } = useQuery({
    queryKey: ['lexicon', 'suggestions', lemma],
    queryFn: () => parseResponse(api.lexicon.suggestions.$get({ query: { q: lemma } })),
  });
  const listed = suggestions.find(({ reading, pos }) => pos && reading === word.lemmaReading);
  const same = suggestions.find(({ meaningKo, pos }) => pos && meaningKo === token.meaningKo);
  const pos = chosenPos ?? (same ?? listed)?.pos ?? likelyPartOfSpeech({ ...token, ...word });

  const isApplied = editing.isSuccess && isSamePlace(editing.variables, place);
  const change = (changes: Partial<Word>) => setWord(withChanges(token, word, changes));
  const send = (edit: WordEdit) => editing.isPending || editing.mutate(edit);

  function apply(to = scope) {
    const [invalid] = attempt<Word, ValidationError>(() => wordSchema.validateSync(word));
    setFault(invalid);
    if (!invalid) send({ type: 'correct', ...place, scope: to, word, pos });
  }
  useKeys({ 'Shift+Enter': () => apply('song') });

  const text = (name: Exclude<keyof Word, 'jlpt'>) => ({
    value: word[name],
    error: fault?.path === name ? fault.message : undefined,
    onChange: (value: string) => change({ [name]: value }),
  });

  return (
    <Form onSubmit={apply}>
      <WordHeading token={token} isApplied={isApplied} />
      <Field label="뜻" autoFocus {...text('meaningKo')} />
      <div className="spellings">
        <Field label="부르는 소리" lang="ja" {...text('reading')} />
        <Field label="기본형" lang="ja" {...text('lemma')} />
        <Field label="기본형 읽기" lang="ja" {...text('lemmaReading')} />
      </div>
      <OptionList options={optionsFor(token, suggestions)} word={word} onChoose={setWord} />
      <Choices
        label="급수"
        names={LEVEL_NAMES}
        value={word.jlpt}
        onChange={jlpt => change({ jlpt })}
      />
      <div className="scope">
        <Choices label="적용 범위" names={SCOPE_NAMES} value={scope} onChange={setScope} />
        {scope === 'lexicon' && (
          <label className="field">
            <span>품사</span>
            <select value={pos} onChange={event => setPos(event.target.value as PartOfSpeech)}>
              {Object.entries(PART_OF_SPEECH_NAMES).map(([value, name]) => (
                <option key={value} value={value}>
                  {name}
                </option>
              ))}
            </select>
          </label>
        )}
      </div>
      <Problem error={editing.error} />
      <Button look="filled" type="submit" busy={editing.isPending}>
        적용하기 <kbd aria-hidden>↵</kbd>
      </Button>
      <Boundaries token={token} next={next} onEdit={edit => send({ ...edit, ...place, scope })} />
    </Form>
  );
}
