import { grantEditor } from '../../apps/server/src/editor/access/editors';
import { openDeskSession } from '../../apps/server/src/editor/access/sessions';
import { typedPartOf } from '../../apps/server/src/editor/desk/client/draft/rebase';
import { wordsIn } from '../../apps/server/src/editor/desk/client/draft/words/stops';
import { wordOf } from '../../apps/server/src/editor/desk/client/draft/words/wordOptions';
import { uniqueEmail } from '../support/server';

export const occurrences = (draft, surface) =>
  wordsIn(draft.lines).flatMap(({ word }) => (word.surface === surface ? word : []));

export const surfaces = line => line.tokens.map(token => token.surface).join('|');

/** A signed-in editor, who calls the desk as its pages do. A refusal is thrown. */
export async function editorAt(server, email = uniqueEmail()) {
  await grantEditor(server.db, email);
  const Cookie = `desk_session=${await openDeskSession(server.services, email)}`;

  async function call(route, given) {
    const [method, path] = route.split(' ');
    const isJson = given?.constructor === Object;
    const response = await fetch(`${server.url}/desk/api${path}`, {
      method,
      body: isJson ? JSON.stringify(given) : given,
      headers: {
        Cookie,
        Origin: server.url,
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
    });
    const answer = response.status === 204 ? undefined : await response.json();
    if (response.ok) return answer;
    throw Object.assign(new Error(answer.error.message), { status: response.status });
  }

  const open = draft => call(`GET /drafts/${draft.id}`);

  async function type(draft, { cues = [], ...details }) {
    const typed = typedPartOf(draft);
    await call(`PATCH /drafts/${draft.id}`, {
      revision: draft.revision,
      details: { ...typed.details, ...details },
      cues: typed.cues.map((cue, index) => ({ ...cue, ...cues[index] })),
    });
    return open(draft);
  }

  /** Edits the first word that is written so. */
  function edit(draft, surface, { word: changes, ...more }) {
    const { line, token, word } = wordsIn(draft.lines).find(at => at.word.surface === surface);
    const correction = changes && {
      type: 'correct',
      pos: 'noun',
      word: { ...wordOf(word), ...changes },
    };
    return call(`POST /drafts/${draft.id}/words`, {
      revision: draft.revision,
      edit: { line, token, scope: 'place', ...correction, ...more },
    });
  }

  return {
    email,
    call,
    open,
    type,
    edit,
    paste: (...lines) => call('POST /drafts', lines.join('\n')),
    repaste: (draft, lyrics) =>
      call(`PUT /drafts/${draft.id}/lyrics?revision=${draft.revision}`, lyrics),
    reopen: async songId => open(await call(`POST /songs/${songId}/draft`)),
    publish: ({ id, revision }, overwrite = false) =>
      call(`POST /drafts/${id}/publish`, { revision, overwrite }),
  };
}
