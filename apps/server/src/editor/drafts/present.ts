import type { AnalysedLine } from '@hansojeol/lyrics/analyser';
import { forLearners } from '@hansojeol/lyrics/corrections';
import { zipWith } from 'es-toolkit';
import { asWritten } from './asWritten';
import type { DraftRow } from './store';
import type { Draft, DraftLine } from './wire';

function presentLine(line: AnalysedLine): DraftLine {
  const shown = forLearners(line);
  const tokens = zipWith(shown.tokens, line.tokens, (token, analysed) => ({
    ...token,
    doubt: analysed.doubt,
    written: asWritten(line, analysed),
  }));
  return { ...shown, tokens, written: line.text };
}

export const presentDraft = (draft: DraftRow): Draft => ({
  id: draft.id,
  songId: draft.songId,
  revision: draft.revision,
  details: draft.details,
  lines: draft.lines.map(presentLine),
  canUndoLyrics: Boolean(draft.replacedLines?.length),
});
