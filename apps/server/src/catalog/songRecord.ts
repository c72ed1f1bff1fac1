import { field, GENRES, Refusal, SONG_LIMITS } from '@hansojeol/study';
import getVideoId from 'get-video-id';
import { array, string, type InferType } from 'yup';

const VIDEO_ID = /^[\w-]{11}$/;

const name = (missing: string) => field.text(SONG_LIMITS.nameLength).matches(/\S/, missing);
const aliases = array(name('빈 별칭은 넣을 수 없어요.')).max(20);

/** What an editor says about a song. On republishing, a field left out keeps its value. */
export const songRecordSchema = field.exactly({
  title: name('제목을 입력해 주세요.'),
  artist: name('아티스트를 입력해 주세요.'),
  aliases,
  artistAliases: aliases,
  genre: string().oneOf(GENRES),
  artworkId: field.text(64).nullable().optional(),
  videoId: string().matches(VIDEO_ID).nullable(),
  externalTrackId: field.text(200).nullable().optional(),
  rightsNote: field.text(2000).nullable().optional(),
});

export type SongRecord = InferType<typeof songRecordSchema>;

/** Takes a YouTube link in any usual form, or the id itself. */
export function videoIdOf(link: string): string {
  const typed = link.trim();
  if (VIDEO_ID.test(typed)) return typed;
  const { id, service } = getVideoId(typed);
  if (service === 'youtube' && id && VIDEO_ID.test(id)) return id;
  throw new Refusal('invalid', 'YouTube 영상 주소를 다시 확인해 주세요.');
}
