import { parseResponse } from 'hono/client';
import { api } from '../api';
import { createDraftSession, type DraftServer, type DraftSession } from './draftSession';

export const draftApi = api.drafts[':id'];

// A session outlives its page, so that moving on, or having to sign in again, loses no typing.
const sessions = new Map<string, DraftSession>();

addEventListener('beforeunload', event => {
  if ([...sessions.values()].some(session => !session.state().isSaved)) event.preventDefault();
});

export async function openSession(id: string): Promise<DraftSession> {
  const server: DraftServer = {
    load: () => parseResponse(draftApi.$get({ param: { id } })),
    save: json => parseResponse(draftApi.$patch({ param: { id }, json })),
  };
  const draft = await server.load();
  const earlier = sessions.get(id);
  const isAhead = earlier && (!earlier.state().isSaved || earlier.revision() > draft.revision);
  const session = isAhead ? earlier : createDraftSession(draft, server);
  sessions.set(id, session);
  return session;
}
