import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../api';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Empty } from '../kit/Empty';
import { Section } from '../kit/Page';
import { momentText } from '../kit/wording';
import { reloadSong, type SongHistory } from './songQuery';

export function Versions({ song: { id, versions, lyricsVersion } }: { song: SongHistory }) {
  const [chosen, setChosen] = useState<number>();
  const restore = useMutation({
    mutationFn: (version: number) =>
      api.songs[':id'].version.$put({ param: { id }, json: { version } }),
    onSuccess: () => reloadSong(id).then(() => setChosen(undefined)),
  });

  return (
    <Section title="가사 버전">
      {versions.length === 0 && (
        <Empty icon="note">
          <p>아직 가사가 없어서 앱에서는 흐리게 보여요.</p>
        </Empty>
      )}
      <ul className="rows">
        {versions.map(({ version, publishedAt, lineCount }) => (
          <li key={version} className="row">
            <span className="grow">
              <strong>버전 {version}</strong>
              <span className="caption">
                {momentText(publishedAt)} · {lineCount}줄
              </span>
            </span>
            {version === lyricsVersion ? (
              <span className="tag" data-tone="done">
                공개 중
              </span>
            ) : (
              <Button small onClick={() => setChosen(version)}>
                이 버전 공개하기
              </Button>
            )}
          </li>
        ))}
      </ul>
      {chosen && (
        <Dialog
          title={`버전 ${chosen} 가사를 공개할까요?`}
          confirm="공개하기"
          call={restore}
          onConfirm={() => restore.mutate(chosen)}
          onClose={() => setChosen(undefined)}
        >
          <p className="muted">
            가사, 해석, 싱크가 그때로 돌아가요. 곡 정보와 학습자의 복습 일정은 그대로예요.
          </p>
        </Dialog>
      )}
    </Section>
  );
}
