import { useQuery } from '@tanstack/react-query';
import { Link } from 'wouter';
import { draftsQuery } from '../api';
import { Icon } from '../kit/Icon';
import { Section } from '../kit/Page';
import { Rows } from '../kit/Rows';
import { artworkUrl, SongLabel } from '../kit/SongLabel';
import { momentText } from '../kit/wording';

export function OpenDrafts() {
  const drafts = useQuery(draftsQuery);
  return (
    <Section title="작업 중인 초안" count={drafts.data?.length}>
      <Rows
        query={drafts}
        empty={['note', '초안이 없어요. 가사를 붙여넣어 새 노래를 시작해 보세요.']}
      >
        {({ id, details, baseVersion, updatedBy, updatedAt }) => (
          <li key={id}>
            <Link href={`/drafts/${id}`} className="row">
              <SongLabel song={{ ...details, artworkUrl: artworkUrl(details.artworkId) }} />
              {baseVersion !== null && <span className="tag">버전 {baseVersion} 수정</span>}
              <span className="caption trailing">
                {updatedBy}
                <br />
                {momentText(updatedAt)}
              </span>
              <Icon name="forward" />
            </Link>
          </li>
        )}
      </Rows>
    </Section>
  );
}
