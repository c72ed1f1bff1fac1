import { CHAINS, field, Refusal } from '@hansojeol/study';
import { attempt, keyBy } from 'es-toolkit';
import { Hono } from 'hono';
import { validator } from 'hono/validator';
import { array, boolean, mixed, string, type InferType } from 'yup';
import { atMostBytes } from '../../../http/body';
import type { Services } from '../../../services';

/** Years of releases. A whole songbook is too long to look over, and goes by the command line. */
const MAX_LIST_BYTES = 5_000_000;
const MOST_ROWS = 5000;

const uploadSchema = field.exactly({
  file: mixed((value): value is File => value instanceof File).required(),
  chain: string().required().oneOf(CHAINS),
  date: string(),
  /** JSON that fits `decisionsSchema`. */
  decisions: string(),
});

const decisionsSchema = array(
  field.exactly({
    chainSongNo: string().required(),
    japanese: boolean(),
    songId: field.id().nullable().optional(),
  }),
)
  .strict()
  .required()
  .max(MOST_ROWS);

const upload = validator('form', form => field.parse(uploadSchema, { ...form }));

// The file comes again with the confirmation, so that no process has to hold it in between.
export function karaokeApi({ db, desk }: Services) {
  async function listIn({ file, chain, date }: InferType<typeof uploadSchema>) {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const list = await desk.worker.run('readReleaseList', bytes, { chain, date });
    if (list.rows.length + list.errors.length <= MOST_ROWS) return list;
    const most = MOST_ROWS.toLocaleString('ko');
    throw new Refusal(
      'too_large',
      `${most}행이 넘는 목록은 editor karaoke import로 가져와 주세요.`,
    );
  }

  return new Hono()
    .use(atMostBytes(MAX_LIST_BYTES))
    .post('/preview', upload, async c => {
      const { previewImport } = await import('../../../karaoke/previewImport');
      const list = await listIn(c.req.valid('form'));
      return c.json({ rows: await previewImport(db, list), errors: list.errors });
    })
    .post('/import', upload, async c => {
      const { importReleases } = await import('../../../karaoke/importReleases');
      const form = c.req.valid('form');
      const [, decisions] = attempt<unknown, Error>(() => JSON.parse(form.decisions ?? '[]'));
      const rows = keyBy(field.parse(decisionsSchema, decisions), row => row.chainSongNo);
      const summary = await importReleases(db, desk.worker, await listIn(form), { rows });
      return c.json({ ...summary, doubtful: summary.doubtful.length });
    });
}
