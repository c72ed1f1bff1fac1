import { DETAIL_LIMITS, type Details } from '../../../../drafts/wire';
import { Choices } from '../../kit/Choices';
import { Field } from '../../kit/Field';
import { GENRE_NAMES } from '../../kit/wording';
import type { StepProps } from '../draftSession';
import { StepPage } from '../StepPage';
import { AliasesField } from './AliasesField';
import { ArtistFields } from './ArtistFields';
import { ArtworkField } from './ArtworkField';
import { Duplicates } from './Duplicates';
import { VideoField } from './VideoField';

export interface DetailProps {
  details: Details;
  set(changes: Partial<Details>): void;
}

export function DetailsStep({ draft, session }: StepProps) {
  const { details } = draft;
  const set: DetailProps['set'] = changes =>
    session.edit(latest => ({ details: { ...latest.details, ...changes } }));

  return (
    <StepPage title="곡 정보" about="제목과 아티스트만 있으면 공개할 수 있어요.">
      <div className="pairs">
        <Field
          label="제목"
          lang="ja"
          autoFocus
          maxLength={DETAIL_LIMITS.name}
          value={details.title}
          onChange={title => set({ title })}
        />
        <AliasesField
          label="다른 제목"
          placeholder="한국어 제목, 줄임말, 작품 이름"
          value={details.aliases}
          onChange={aliases => set({ aliases })}
        />
        <ArtistFields details={details} set={set} />
      </div>
      <Duplicates draft={draft} />
      <div className="pairs">
        <VideoField details={details} set={set} />
        <Choices
          label="장르"
          names={GENRE_NAMES}
          value={details.genre}
          onChange={genre => set({ genre })}
        />
        <ArtworkField details={details} set={set} />
        <Field
          label="외부 트랙 ID"
          placeholder="음원 서비스의 ID나 ISRC"
          maxLength={DETAIL_LIMITS.externalTrackId}
          value={details.externalTrackId}
          onChange={externalTrackId => set({ externalTrackId })}
        />
      </div>
      <Field
        label="권리 메모"
        placeholder="누구에게 언제까지 허락받았는지 적어 두세요"
        hint="편집실에서만 보여요."
        rows={2}
        maxLength={DETAIL_LIMITS.rightsNote}
        value={details.rightsNote}
        onChange={rightsNote => set({ rightsNote })}
      />
    </StepPage>
  );
}
