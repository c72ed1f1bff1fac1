import { CHAINS, checkUploadSize, field, MAX_UPLOAD_BYTES, Refusal } from '@hansojeol/study';
import { attempt, keyBy } from 'es-toolkit';
import { Hono } from 'hono';
import { validator } from 'hono/validator';
import { array, boolean, mixed, string, type InferType } from 'yup';
import { atMostBytes } from '../../../http/body';
import type { Services } from '../../../services';

/** A longer list is impractical to review in a page, and is imported on the command line. */
const MAX_ROWS = 5000;
const MAX_DECISION_BYTES = 100;
const MAX_FORM_BYTES = MAX_UPLOAD_BYTES.releaseList + MAX_ROWS * MAX_DECISION_BYTES;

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
  .max(MAX_ROWS);

const upload = validator('form', form => field.parse(uploadSchema, { ...form }));

// The file comes again with the confirmation, so that no process has to hold it in between.
export function karaokeApi({ db, desk }: Services) {
  async function readUploadedList({ file, chain, date }: InferType<typeof uploadSchema>) {
    checkUploadSize('releaseList', file.size);
    const bytes = new Uint8Array(await file.arrayBuffer());
    const list = await desk.worker.run('readReleaseList', bytes, { chain, date });
    if (list.rows.length + list.errors.length <= MAX_ROWS) return list;
    const limit = MAX_ROWS.toLocaleString('ko');
    throw new Refusal(
      'too_large',
      `${limit}행이 넘는 목록은 editor karaoke import로 가져와 주세요.`,
    );
  }

  return new Hono()
    .use(atMostBytes(MAX_FORM_BYTES))
    .post('/preview', upload, async c => {
      const { previewImport } = await import('../../../karaoke/previewImport');
      const list = await readUploadedList(c.req.valid('form'));
      return c.json({ rows: await previewImport(db, list), errors: list.errors });
    })
    .post('/import', upload, async c => {
      const { importReleases } = await import('../../../karaoke/importReleases');
      const form = c.req.valid('form');
      const [, decisions] = attempt<unknown, Error>(() => JSON.parse(form.decisions ?? '[]'));
      const rows = keyBy(field.parse(decisionsSchema, decisions), row => row.chainSongNo);
      const summary = await importReleases(db, desk.worker, await readUploadedList(form), { rows });
      return c.json({ ...summary, doubtful: summary.doubtful.length });
    });
}
