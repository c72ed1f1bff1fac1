import { importReleases } from '../../apps/server/src/karaoke/importReleases';
import { readReleaseList } from '../../apps/server/src/karaoke/readReleaseList';
import { noAnalysis } from '../support/server';

/** Rows are `number|title|artist` or `number|title|artist|date`. */
export const listOf = (rows, { chain = 'tj', date = '2026-05-07' } = {}) =>
  readReleaseList(Buffer.from(['곡번호|곡명|가수|등록일', ...rows].join('\n')), { chain, date });

export const importRows = async (
  db,
  rows,
  { decisions = { all: true }, analysis = noAnalysis, ...options } = {},
) => importReleases(db, analysis, await listOf(rows, options), decisions);
