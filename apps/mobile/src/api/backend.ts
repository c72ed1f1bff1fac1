import {
  Refusal,
  type CardShare,
  type Recipient,
  type RefusalCode,
  type ReleasePage,
  type ReleaseQuery,
  type Session,
  type SignInMethod,
  type Song,
  type SongDetail,
  type SyncRequest,
  type SyncResponse,
  type WordReport,
} from '@hansojeol/study';

/** Every call rejects with a Refusal from the server, or with Unreachable. */
export interface Backend {
  /** The full address of a path on the server. */
  urlOf(path: string): string;

  searchSongs(query: string, signal?: AbortSignal): Promise<Song[]>;
  newSongs(): Promise<Song[]>;
  song(id: string, signal?: AbortSignal): Promise<SongDetail>;
  songRevisions(ids: string[]): Promise<Record<string, number>>;
  releases(query: ReleaseQuery, signal?: AbortSignal): Promise<ReleasePage>;

  signInMethods(): Promise<Record<SignInMethod, boolean>>;
  sendCode(recipient: Recipient): Promise<void>;
  signInWithCode(recipient: Recipient, code: string): Promise<Session>;
  signInWithKakao(accessToken: string): Promise<Session>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;

  sync(token: string, request: SyncRequest): Promise<SyncResponse>;
  uploadSignature(token: string, cardId: string, png: string): Promise<CardShare>;

  requestedSongs(token: string): Promise<Song[]>;
  setRequested(token: string, songId: string, isRequested: boolean): Promise<void>;
  reportWord(token: string, report: WordReport): Promise<void>;
}

/** No answer came: there is no connection, or it is too slow. */
export class Unreachable extends Error {
  constructor(options?: ErrorOptions) {
    super('인터넷에 연결되지 않았어요. 연결을 확인하고 다시 시도해 주세요.', options);
  }
}

export const isRefusal = (error: unknown, ...codes: RefusalCode[]): error is Refusal =>
  error instanceof Refusal && codes.includes(error.code);

export const messageOf = (error: unknown, otherwise = '문제가 생겼어요. 다시 시도해 주세요.') =>
  error instanceof Refusal || error instanceof Unreachable ? error.message : otherwise;
