import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLog } from '../../apps/server/src/log';

function logged(err) {
  const lines = [];
  createLog({ write: line => lines.push(line) }).error({ err }, 'request failed');
  return JSON.parse(lines[0]).err;
}

test.each([
  ['550 <fan@learners.test> unknown', '550 <[removed]> unknown'],
  ['no route to +821000000001 or 010-0000-0001', 'no route to [removed] or [removed]'],
  ['spam: 코드 004217', 'spam: 코드 [removed]'],
  ['connect ECONNREFUSED 192.0.2.7:5432', 'connect ECONNREFUSED [removed]:5432'],
  ['client [2001:db8::7] blocked', 'client [[removed]] blocked'],
  ['bad token kq3VtX-9fJw0b_RmZ1uHs8LcA2dEyN5oPi7gT4xWvB6', 'bad token [removed]'],
  ['cannot parse https://sms.test/send?key=abc', 'cannot parse [removed]'],
  ['violates "study_events_user_id_users_id_fk"', 'violates "study_events_user_id_users_id_fk"'],
])('the cause %j is logged as %j', (message, expected) => {
  expect(logged(new Error('failed', { cause: new Error(message) })).cause.message).toBe(expected);
});

test('a failed query is logged without its parameters', () => {
  const err = logged(new DrizzleQueryError('select $1', ['비밀 검색어'], new Error('closed')));
  expect(err).toMatchObject({ query: 'select $1', message: 'closed' });
  expect(JSON.stringify(err)).not.toContain('비밀');
});
