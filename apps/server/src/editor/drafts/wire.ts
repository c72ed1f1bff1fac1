import type { AnalysedLine, AnalysedToken } from '@hansojeol/lyrics/analyser';
import type { PartOfSpeech } from '@hansojeol/lyrics/lexicon';
import { field, GENRES, JLPT_LEVELS, SONG_LIMITS } from '@hansojeol/study';
import { difference, union } from 'es-toolkit';
import { array, boolean, lazy, string, type InferType } from 'yup';
import { PART_OF_SPEECH_NAMES } from '../lexicon/partsOfSpeech';

export const DETAIL_LIMITS = {
  name: SONG_LIMITS.nameLength,
  aliases: 20,
  videoLink: 500,
  externalTrackId: 200,
  rightsNote: 2000,
};

const name = () => field.text(DETAIL_LIMITS.name);
const aliases = () => array(name()).required().max(DETAIL_LIMITS.aliases);

/** The details as typed so far. Publishing holds them to `songRecordSchema`. */
const detailsSchema = field.exactly({
  title: name(),
  artist: name(),
  aliases: aliases(),
  /** Kept as changes, because other drafts may be changing the same artist. */
  artistAliases: field.exactly({ added: aliases(), removed: aliases() }),
  genre: string().oneOf(GENRES).required().nullable(),
  artworkId: field.text(64).nullable(),
  videoLink: field.text(DETAIL_LIMITS.videoLink),
  /** The video that the editor found not to be made for kids. Another link needs a new look. */
  checkedVideoId: field.text(11).nullable(),
  externalTrackId: field.text(DETAIL_LIMITS.externalTrackId),
  rightsNote: field.text(DETAIL_LIMITS.rightsNote),
});

export type Details = InferType<typeof detailsSchema>;

export const withAliasChanges = (stored: string[], { added, removed }: Details['artistAliases']) =>
  union(difference(stored, removed), added);

/** `written` is the text as pasted, with any author's reading in brackets still in it. */
export type DraftToken = AnalysedToken & { written: string };

/** A line as learners will see it, with the analyser's doubts. */
export interface DraftLine extends AnalysedLine {
  written: string;
  tokens: DraftToken[];
}

export interface Draft {
  id: string;
  songId: string | null;
  /** Every change names the revision that it was made to, and is refused if that is not the last. */
  revision: number;
  details: Details;
  lines: DraftLine[];
  canUndoLyrics: boolean;
}

const revision = field.whole(1, 2 ** 31 - 1);
const time = () => field.whole(0, Number.MAX_SAFE_INTEGER).nullable();

export const revisionSchema = field.exactly({ revision });

export const publishingSchema = field.exactly({ revision, overwrite: boolean().required() });

/** What saves itself: the details, and each line's translation and times. */
export const autosaveSchema = field.exactly({
  revision,
  details: detailsSchema,
  cues: array(
    field.exactly({
      translationKo: field.text(SONG_LIMITS.translationLength),
      startMs: time(),
      endMs: time(),
    }),
  )
    .required()
    .max(SONG_LIMITS.lines),
});

export type Autosave = InferType<typeof autosaveSchema>;

const filledIn = (maxLength: number, message: string) =>
  field.text(maxLength).matches(/\S/, message);

const kana = () =>
  field
    .text(SONG_LIMITS.readingLength)
    .matches(/^[ぁ-ゖァ-ヺー]+$/, '히라가나나 가타카나로만 써 주세요.');

const gloss = {
  meaningKo: filledIn(SONG_LIMITS.meaningLength, '뜻을 입력해 주세요.'),
  jlpt: string().required().oneOf(JLPT_LEVELS),
};

export const glossSchema = field.exactly(gloss);

export const wordSchema = field.exactly({
  reading: kana(),
  lemma: filledIn(SONG_LIMITS.lineLength, '기본형을 입력해 주세요.'),
  lemmaReading: kana(),
  ...gloss,
});

export type Word = InferType<typeof wordSchema>;

const SCOPES = ['place', 'song', 'lexicon'] as const;

/** A place is the same spot in every repeat of its line. The lexicon includes the song. */
export type Scope = (typeof SCOPES)[number];

const editOf = <Type extends string>(...types: Type[]) => ({
  type: string().required().oneOf(types),
  line: field.whole(0, SONG_LIMITS.lines),
  token: field.whole(0, SONG_LIMITS.lineLength),
  scope: string().required().oneOf(SCOPES),
});

const pos = string<PartOfSpeech>()
  .required()
  .test('known', '없는 품사예요.', value => Object.hasOwn(PART_OF_SPEECH_NAMES, value));

const correct = field.exactly({ ...editOf('correct'), word: wordSchema, pos });
const split = field.exactly({ ...editOf('split'), offset: field.whole(1, SONG_LIMITS.lineLength) });
/** Merging takes in the next word. Resetting analyses the word's whole line afresh. */
const mergeOrReset = field.exactly(editOf('merge', 'reset'));

const edit = lazy((body?: { type?: unknown } | null) => {
  if (body?.type === 'correct') return correct;
  return body?.type === 'split' ? split : mergeOrReset;
});

export type WordEdit = InferType<typeof edit>;

export const wordEditSchema = field.exactly({ revision, edit });
