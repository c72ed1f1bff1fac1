import { useQuery } from '@tanstack/react-query';
import { difference } from 'es-toolkit';
import { parseResponse } from 'hono/client';
import { DETAIL_LIMITS, withAliasChanges } from '../../../../drafts/wire';
import { api } from '../../api';
import { Field } from '../../kit/Field';
import { useSettled } from '../../kit/useSettled';
import { AliasesField } from './AliasesField';
import type { DetailProps } from './DetailsStep';

export function ArtistFields({ details, set }: DetailProps) {
  const name = useSettled(details.artist);
  const { data } = useQuery({
    queryKey: ['artists', name],
    queryFn: () => parseResponse(api.artists.$get({ query: { q: name } })),
    enabled: name !== '',
  });
  const known = name === details.artist.trim() ? data : undefined;
  const { added } = details.artistAliases;
  const stored = known?.aliases ?? [];
  const rename = (artist: string) => set({ artist, artistAliases: { added, removed: [] } });

  return (
    <>
      <Field
        label="아티스트"
        lang="ja"
        hint={known && (known.aliases ? '등록된 아티스트예요.' : '새 아티스트로 등록돼요.')}
        maxLength={DETAIL_LIMITS.name}
        value={details.artist}
        onChange={rename}
      >
        <ul className="aliases">
          {known?.similar.map(artist => (
            <li key={artist}>
              <button
                type="button"
                className="tag"
                data-tone="caution"
                lang="ja"
                onClick={() => rename(artist)}
              >
                혹시 {artist}?
              </button>
            </li>
          ))}
        </ul>
      </Field>
      <AliasesField
        label="아티스트의 다른 이름"
        placeholder="한글 표기, 예전 이름"
        value={withAliasChanges(stored, details.artistAliases)}
        onChange={aliases =>
          set({
            artistAliases: {
              added: difference(aliases, stored),
              removed: difference(stored, aliases),
            },
          })
        }
      />
    </>
  );
}
