import {
  array,
  boolean,
  lazy,
  mixed,
  number,
  string,
  type InferType,
  type ObjectShape,
  type Schema,
} from 'yup';
import { CARD_GRADES, CARD_KINDS } from '../rules/grades';
import { MAX_INTERVAL_DAYS, MIN_EASE, REVIEW_GRADES } from '../rules/schedule';
import { CHAINS, JLPT_LEVELS, querySchema, SONG_LIMITS } from '../wire/catalog';
import { exactly, id, localDate, parse, text, whole } from '../wire/fields';
import { SETTING_NAMES, settingSchemas, type SettingName, type Settings } from './settings';

export const EVENT_VERSION = 1;
export const MAX_TIMING_OFFSET_MS = 60_000;

// The last instant of the year 2999, where dates end too.
const MAX_INSTANT = 32_503_679_999_999;
const MAX_COUNT = 1_000_000;

const lemma = text(SONG_LIMITS.lineLength).required();

/** What the phone keeps about a song without its lyrics. */
const songFacts = exactly({
  id: id(),
  title: text(SONG_LIMITS.nameLength),
  artist: text(SONG_LIMITS.nameLength),
  artistId: id(),
  artworkUrl: text(200).matches(/^\/\w/).nullable(),
  karaoke: array(exactly({ chain: string().required().oneOf(CHAINS), chainSongNo: text(20) }))
    .required()
    .max(100),
  revision: whole(0, MAX_COUNT),
  /** Those that count towards comprehension. */
  lemmas: array(lemma).required().max(SONG_LIMITS.lemmas),
});

/** A word as it stood in a song when it was marked, so that republishing breaks no card. */
const snapshot = exactly({
  reading: text(SONG_LIMITS.readingLength),
  meaningKo: text(SONG_LIMITS.meaningLength),
  jlpt: string().required().oneOf(JLPT_LEVELS),
  /** Null once the song is taken down. */
  line: exactly({
    index: whole(0, SONG_LIMITS.lines),
    text: text(SONG_LIMITS.lineLength),
    translationKo: text(SONG_LIMITS.translationLength),
    charStart: whole(0, SONG_LIMITS.lineLength),
    charEnd: whole(0, SONG_LIMITS.lineLength),
  }).nullable(),
});

const event = <Type extends string, Shape extends ObjectShape>(type: Type, shape: Shape) =>
  exactly({
    type: string<Type>().required().oneOf([type]),
    v: whole(EVENT_VERSION, EVENT_VERSION),
    id: id(),
    at: whole(0, MAX_INSTANT),
    /** The learner's date when it happened; never recomputed. */
    date: localDate(),
    ...shape,
  });

const schemas = {
  song: event('song', { song: songFacts }),
  mark: event('mark', { songId: id(), lemma, snapshot, startsOver: boolean().required() }),
  unmark: event('unmark', { lemma, songIds: array(id()).required().min(1).max(5000) }),
  review: event('review', {
    lemma,
    grade: string().required().oneOf(REVIEW_GRADES),
    isFirst: boolean().required(),
    schedule: exactly({
      intervalDays: whole(1, MAX_INTERVAL_DAYS),
      easeHundredths: whole(MIN_EASE, MAX_COUNT),
      repetitions: whole(0, MAX_COUNT),
      lapses: whole(0, MAX_COUNT),
    }),
  }),
  study: event('study', {
    songId: id(),
    status: string()
      .required()
      .oneOf(['active', 'stopped'] as const),
  }),
  award: event('award', {
    kind: string().required().oneOf(CARD_KINDS),
    refId: id(),
    grade: string().required().oneOf(CARD_GRADES),
  }),
  setting: event('setting', {
    name: string().required().oneOf(SETTING_NAMES),
    value: mixed<Settings[SettingName]>()
      .defined()
      .when('name', ([name], anything): Schema =>
        SETTING_NAMES.includes(name) ? settingSchemas[name as SettingName] : anything,
      ),
  }),
  searches: event('searches', {
    remember: array(querySchema).required().max(1),
    forget: array(querySchema).required().max(1000),
  }),
  setlist: event('setlist', { songId: id(), position: number().defined().nullable() }),
  offset: event('offset', {
    songId: id(),
    offsetMs: whole(-MAX_TIMING_OFFSET_MS, MAX_TIMING_OFFSET_MS),
  }),
};

type EventType = keyof typeof schemas;
const EVENT_TYPES = Object.keys(schemas);

export type SongFacts = InferType<typeof songFacts>;
export type Snapshot = InferType<typeof snapshot>;
export type StudyEvent<Type extends EventType = EventType> = InferType<(typeof schemas)[Type]>;

/** What a learner did, before it is stamped into an event. */
export type StudyAction<Type extends EventType = EventType> = {
  [T in Type]: Omit<StudyEvent<T>, 'v' | 'id' | 'at' | 'date'>;
}[Type];

const unknownType = exactly({ type: string().required().oneOf(EVENT_TYPES) });

const eventSchema = lazy(value =>
  EVENT_TYPES.includes(value?.type) ? schemas[value.type as EventType] : unknownType,
);

export const parseEvent = (value: unknown) => parse(eventSchema, value) as StudyEvent;
