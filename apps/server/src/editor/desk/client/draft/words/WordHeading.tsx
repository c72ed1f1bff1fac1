import type { Doubt } from '@hansojeol/lyrics/analyser';
import type { DraftToken } from '../../../../drafts/wire';
import { Furigana } from './Furigana';

const DOUBT_NAMES: Record<Doubt['kind'], string> = {
  guessed: '읽는 법을 짐작했어요',
  heteronym: '다르게도 읽어요',
  homophone: '소리가 같은 단어가 있어요',
  inline: '괄호 안이 코러스일 수 있어요',
};

export const WordHeading = ({ token, isApplied }: { token: DraftToken; isApplied: boolean }) => (
  <div className="word-heading">
    <h2 lang="ja">
      <Furigana token={token} />
    </h2>
    <p className="inline wrap" role="status">
      {token.forms.length > 0 && <span className="caption">{token.forms.join(' + ')}</span>}
      {isApplied && (
        <span className="tag" data-tone="done">
          적용했어요
        </span>
      )}
      {token.doubt && (
        <span className="tag" data-tone="caution">
          {DOUBT_NAMES[token.doubt.kind]}
        </span>
      )}
      {!token.meaningKo && (
        <span className="tag" data-tone="danger">
          뜻이 없어요
        </span>
      )}
    </p>
  </div>
);
