import { CHAINS, field, isLocalDate, Refusal } from '@hansojeol/study';
import { Hono } from 'hono';
import { string } from 'yup';
import type { Services } from '../services';
import { releasePage } from './releases';

const CURSOR = new RegExp(`^(.{10})\\.(?:${CHAINS.join('|')})\\.\\d{1,8}$`);

const day = (name: string) => {
  const message = `${name} 값은 2026-05-07처럼 실제 있는 날짜여야 해요.`;
  return string()
    .required(message)
    .test('date', message, value => isLocalDate(value));
};

const releaseQuery = field.exactly({
  from: day('from'),
  to: day('to'),
  chain: string().oneOf(CHAINS, `chain 값은 ${CHAINS.join(', ')} 중 하나여야 해요.`),
  after: string().test(
    'cursor',
    'after 값은 앞 페이지의 next 값이어야 해요.',
    value => value === undefined || isLocalDate(CURSOR.exec(value)?.[1] ?? ''),
  ),
});

export const karaokeRoutes = ({ db }: Services) =>
  new Hono().get('/v1/karaoke', async c => {
    const { from, to, chain, after } = c.req.query();
    const given = { from, to, chain: chain || undefined, after: after || undefined };
    const query = field.parse(releaseQuery, given);
    if (query.from > query.to) throw new Refusal('invalid', '시작 날짜가 끝 날짜보다 늦어요.');
    return c.json(await releasePage(db, query));
  });
