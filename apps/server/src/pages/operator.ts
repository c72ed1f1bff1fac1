import { html } from 'hono/html';
import { mailboxIn, type Settings } from '../settings';
import { facts } from './document';

/** Whoever runs this server, as the public pages name them. */
export interface Operator {
  email: string;
  name?: string;
  address?: string;
  phone?: string;
  privacyOfficer?: string;
  /** The companies that host the data or deliver codes, each with its task. */
  processors?: string[];
}

export const operatorOf = (settings: Settings): Operator => ({
  email: settings.OPERATOR_EMAIL ?? mailboxIn(settings.MAIL_FROM),
  name: settings.OPERATOR_NAME,
  address: settings.OPERATOR_ADDRESS,
  phone: settings.OPERATOR_PHONE,
  privacyOfficer: settings.PRIVACY_OFFICER,
  processors: settings.DATA_PROCESSORS?.split(';').filter(entry => entry.trim()),
});

export const mailLink = ({ email }: Operator) => html`<a href="mailto:${email}">${email}</a>`;

export const contactDetails = (operator: Operator) =>
  facts({
    서비스: '한소절',
    운영자: operator.name,
    '개인정보 보호책임자': operator.privacyOfficer,
    주소: operator.address,
    전화: operator.phone,
    이메일: mailLink(operator),
  });
