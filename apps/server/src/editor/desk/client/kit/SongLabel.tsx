import { Icon } from './Icon';

export const artworkUrl = (id: string | null) => id && `/v1/artwork/${id}`;

export const Artwork = ({ url }: { url: string | null }) =>
  url ? (
    <img className="artwork" src={url} alt="" loading="lazy" />
  ) : (
    <span className="artwork">
      <Icon name="note" />
    </span>
  );

interface Props {
  song: { title: string; artist: string; artworkUrl: string | null };
}

/** The leading part of a song's row. */
export const SongLabel = ({ song }: Props) => (
  <>
    <Artwork url={song.artworkUrl} />
    <span className="grow" lang="ja">
      <strong>{song.title || '제목 없는 노래'}</strong>
      <span className="caption">{song.artist}</span>
    </span>
  </>
);
