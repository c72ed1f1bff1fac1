import { videoOf } from '../../../../drafts/blockers';
import { DETAIL_LIMITS } from '../../../../drafts/wire';
import { Field } from '../../kit/Field';
import type { DetailProps } from './DetailsStep';

export function VideoField({ details, set }: DetailProps) {
  const { id, problem } = videoOf(details);
  const hint = id && (
    <>
      <a href={`https://www.youtube.com/watch?v=${id}`} target="_blank" rel="noreferrer">
        YouTube에서 열기
      </a>
      {' · '}아동용 영상은 댓글과 소형 플레이어가 꺼져 있어요.
    </>
  );

  return (
    <Field
      label="YouTube 영상"
      placeholder="https://youtu.be/…"
      inputMode="url"
      hint={hint}
      error={problem}
      maxLength={DETAIL_LIMITS.videoLink}
      value={details.videoLink}
      onChange={videoLink => set({ videoLink })}
    >
      {id && (
        <label className="check">
          <input
            type="checkbox"
            checked={details.checkedVideoId === id}
            onChange={({ target }) => set({ checkedVideoId: target.checked ? id : null })}
          />
          아동용 영상이 아닌 것을 확인했어요
        </label>
      )}
    </Field>
  );
}
