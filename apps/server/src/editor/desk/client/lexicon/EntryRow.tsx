import { SONG_LIMITS } from '@hansojeol/study';
import { useMutation } from '@tanstack/react-query';
import type { InferResponseType } from 'hono/client';
import { useState } from 'react';
import { PART_OF_SPEECH_NAMES } from '../../../lexicon/partsOfSpeech';
import { api, queryClient } from '../api';
import { Button } from '../kit/Button';
import { Choices } from '../kit/Choices';
import { Dialog } from '../kit/Dialog';
import { Field } from '../kit/Field';
import { LEVEL_NAMES } from '../kit/wording';

type Entry = InferResponseType<typeof api.lexicon.entries.$get>['entries'][number];

interface DialogProps {
  entry: Entry;
  onClose(): void;
}

const entryApi = api.lexicon.entries[':id'];

const useChange = (mutationFn: () => Promise<unknown>, onDone: () => void) =>
  useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['lexicon'] }).then(onDone),
  });

function ReviseDialog({ entry, onClose }: DialogProps) {
  const [meaningKo, setMeaning] = useState(entry.meaningKo);
  const [jlpt, setLevel] = useState(entry.jlpt);
  const save = useChange(
    () => entryApi.$patch({ param: { id: entry.id }, json: { meaningKo, jlpt } }),
    onClose,
  );

  return (
    <Dialog
      title="단어 고치기"
      confirm="저장하기"
      call={save}
      onConfirm={save.mutate}
      onClose={onClose}
    >
      <strong className="headword" lang="ja">
        {entry.lemma}
      </strong>
      <Field
        label="뜻"
        maxLength={SONG_LIMITS.meaningLength}
        value={meaningKo}
        onChange={setMeaning}
      />
      <Choices label="급수" names={LEVEL_NAMES} value={jlpt} onChange={setLevel} />
    </Dialog>
  );
}

function RemoveDialog({ entry, onClose }: DialogProps) {
  const remove = useChange(() => entryApi.$delete({ param: { id: entry.id } }), onClose);
  return (
    <Dialog
      title="우리 사전에서 지울까요?"
      confirm="지우기"
      danger
      call={remove}
      onConfirm={remove.mutate}
      onClose={onClose}
    >
      <strong className="headword" lang="ja">
        {entry.lemma}
      </strong>
      <p className="muted">기본 사전에 없는 단어라면 다음 노래에서 다시 물어봐요.</p>
    </Dialog>
  );
}

export function EntryRow({ entry }: { entry: Entry }) {
  const [dialog, setDialog] = useState<'revise' | 'remove'>();
  const close = () => setDialog(undefined);

  return (
    <li className="row">
      <span className="grow">
        <span className="inline wrap">
          <strong className="headword" lang="ja">
            {entry.lemma}
          </strong>
          <span className="caption" lang="ja">
            {[entry.reading, ...entry.variants].join(' · ')}
          </span>
          {entry.jlpt !== 'none' && <span className="tag">{entry.jlpt}</span>}
        </span>
        <span className="muted">{entry.meaningKo}</span>
      </span>
      <span className="caption">{PART_OF_SPEECH_NAMES[entry.pos]}</span>
      <Button look="text" small onClick={() => setDialog('remove')}>
        지우기
      </Button>
      <Button small onClick={() => setDialog('revise')}>
        고치기
      </Button>
      {dialog === 'revise' && <ReviseDialog entry={entry} onClose={close} />}
      {dialog === 'remove' && <RemoveDialog entry={entry} onClose={close} />}
    </li>
  );
}
