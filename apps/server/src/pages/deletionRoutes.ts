import { codeSchema, field, LEGAL_PAGES, recipientSchema, Refusal } from '@hansojeol/study';
import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import { redeemCode, sendCode } from '../accounts/codes';
import { deleteAccount } from '../accounts/deletion';
import { findUser, identityOf } from '../accounts/users';
import { atMostBytes } from '../http/body';
import { clientAddress } from '../http/clientAddress';
import { refuse } from '../http/errors';
import type { Services } from '../services';
import {
  CONFIRM_PATH,
  confirmationPage,
  deletedPage,
  noAccountPage,
  recipientPage,
  type DeletionForm,
} from './deletion';

interface WithForm {
  Variables: { form: DeletionForm };
}

const readForm = createMiddleware<WithForm>(async (c, next) => {
  const posted = new URLSearchParams(await c.req.text());
  const typed = (name: string) => posted.get(name)?.normalize('NFKC').trim();
  c.set('form', {
    recipient: typed('recipient'),
    code: typed('code')?.replace(/[\s-]/g, ''),
    isConfirmed: posted.has('confirmed'),
  });
  c.header('Cache-Control', 'no-store');
  await next();
});

/** Deletion without the app. The code is the only credential, so there is no cookie to forge with. */
export function deletionRoutes(services: Services) {
  const { db, sms, operator, log, trustedProxies } = services;

  function identityIn({ recipient = '' }: DeletionForm) {
    const isPhone = sms && /^[\d\s()+.-]+$/.test(recipient);
    return identityOf(field.parse(recipientSchema, { [isPhone ? 'phone' : 'email']: recipient }));
  }

  return new Hono<WithForm>()
    .get(LEGAL_PAGES.deletion.path, c => c.html(recipientPage(services)))
    .post(LEGAL_PAGES.deletion.path, atMostBytes(4000), readForm, async c => {
      const { form } = c.var;
      await sendCode(services, identityIn(form), clientAddress(c, trustedProxies), 'deletion');
      return c.html(confirmationPage(form));
    })
    .get(CONFIRM_PATH, c => c.redirect(LEGAL_PAGES.deletion.path))
    .post(CONFIRM_PATH, atMostBytes(4000), readForm, async c => {
      const { form } = c.var;
      const identity = identityIn(form);
      const code = field.parse(codeSchema, form.code);
      if (!form.isConfirmed)
        throw new Refusal('invalid', '삭제하려면 아래 확인란을 선택해 주세요.');
      await redeemCode(services, identity, code, clientAddress(c, trustedProxies));
      // Only now, and so only to the address's owner, does the page tell if there is an account.
      const user = await findUser(db, identity);
      if (!user) return c.html(noAccountPage(operator, form));
      await deleteAccount(services, user);
      return c.html(deletedPage());
    })
    .onError((error, c) => {
      const form = { ...c.var.form, problem: refuse(c, error, log).message };
      const isConfirming = c.req.path === CONFIRM_PATH && form.recipient;
      return c.html(isConfirming ? confirmationPage(form) : recipientPage(services, form));
    });
}
