import { LEGAL_PAGES } from '@hansojeol/study';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openSession } from '../../apps/server/src/accounts/sessions';
import { identityOf } from '../../apps/server/src/accounts/users';
import { startTestServer, uniqueEmail } from '../support/server';

const operator = {
  email: 'help@hansojeol.test',
  name: '노래 & <낱말>',
  processors: ['메일 회사 (코드 발송)'],
};

let server;
beforeAll(async () => {
  server = await startTestServer({ operator, publicUrl: 'https://hansojeol.test' });
});
afterAll(() => server.stop());

test.each(Object.values(LEGAL_PAGES))('$path is a whole page without scripts', async page => {
  const { status, body } = await server.call(`GET ${page.path}`);
  expect(status).toBe(200);
  expect(body).toContain(`<h1>${page.title}</h1>`);
  expect(body).toContain(`mailto:${operator.email}`);
  expect(body).not.toMatch(/<script|undefined|\[object/);
});

test.each(['/terms', '/privacy'])('%s names the operator and links to Google', async path => {
  const { body } = await server.call(`GET ${path}`);
  expect(body).toContain('노래 &amp; &lt;낱말&gt;');
  expect(body).not.toContain('<dt>전화</dt>');
  expect(body).toContain('href="https://www.youtube.com/t/terms"');
  expect(body).toContain('href="https://policies.google.com/privacy"');
});

test('the privacy policy lists the processors, and only the sign-in methods on offer', async () => {
  const { body } = await server.call('GET /privacy');
  expect(body).toContain(operator.processors[0]);
  expect(body).toContain('휴대폰 로그인');
  expect(body).not.toContain('카카오');
});

test.each(['/health', '/terms', '/c/missing', '/v1/me', '/nowhere', '/desk'])(
  '%s carries the security headers',
  async path => {
    const { headers } = await server.call(`GET ${path}`);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /default-src 'none'.*frame-ancestors 'none'/,
      ),
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  },
);

describe('the deletion page', () => {
  const post = (path, fields) =>
    server.call(`POST ${path}`, {
      body: new URLSearchParams(fields),
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    });
  const askCode = recipient => post('/delete-account', { recipient });
  const confirm = fields => post('/delete-account/confirm', fields);
  const exists = async session => (await server.call('GET /v1/me', session)).status === 200;

  test.each([
    [{ email: 'leaving@learners.test' }, ' Leaving@Learners.test '],
    [{ phone: '01000000003' }, '０１０-0000-0003'],
  ])('deletes the account of %j', async (owner, recipient) => {
    const session = await openSession(server.services, identityOf(owner));
    await askCode(recipient);
    expect(server.messages.at(-1).text).toContain('계정 삭제');
    const code = server.codeFor(identityOf(owner).subject).replace(/.../, '$& ');
    expect((await confirm({ recipient, code, confirmed: 'on' })).body).toContain('삭제했어요');
    expect((await server.call('GET /v1/me', session)).body.error.code).toBe('account_deleted');
  });

  test('needs both the right code and the confirmation, and lets either be put right', async () => {
    const session = await server.signIn();
    const recipient = session.user.email;
    await askCode(recipient);
    const code = server.codeFor(recipient);
    const wrong = code === '111111' ? '222222' : '111111';
    for (const fields of [{ code }, { code: wrong, confirmed: 'on' }, { confirmed: 'on' }]) {
      expect((await confirm({ recipient, ...fields })).body).toMatch(/name="code".*role="alert"/s);
      expect(await exists(session)).toBe(true);
    }
    await confirm({ recipient, code, confirmed: 'on' });
    expect(await exists(session)).toBe(false);
  });

  test('tells only the owner of an address that it has no account', async () => {
    const [member, stranger] = [(await server.signIn()).user.email, uniqueEmail()];
    const pageFor = async email => (await askCode(email)).body.replaceAll(email, '');
    expect(await pageFor(stranger)).toBe(await pageFor(member));
    const proof = { recipient: stranger, code: server.codeFor(stranger), confirmed: 'on' };
    expect((await confirm(proof)).body).toContain('삭제할 계정이 없어요');
  });

  test.each([
    ['markup', '"><script>', 400],
    ['nothing', '', 400],
    ['too much', 'a'.repeat(5000), 413],
  ])('answers %s with the form and a reason', async (_, recipient, status) => {
    const answer = await askCode(recipient);
    expect(answer).toMatchObject({ status, body: expect.stringContaining('role="alert"') });
    expect(answer.body).not.toContain('<script');
  });
});
