import { LEGAL_PAGES } from '@hansojeol/study';
import { html } from 'hono/html';
import { documentStyle } from './documentStyle';
import { layout, type Html } from './layout';

type Text = string | Html;
type LegalPage = (typeof LEGAL_PAGES)[keyof typeof LEGAL_PAGES];

/** Change it with the wording of the terms or the privacy policy. */
export const inForceSince = html`<p class="quiet">시행일 2027년 1월 7일</p>`;

export const link = (title: string, href: string) => html`<a href="${href}">${title}</a>`;
export const linkTo = ({ title, path }: LegalPage) => link(title, path);

export const youTubeTerms = link('YouTube 서비스 약관', 'https://www.youtube.com/t/terms');
export const googlePrivacy = link('Google 개인정보처리방침', 'https://policies.google.com/privacy');

export const paragraph = (text: Text) => html`<p>${text}</p>`;

export const list = (...items: Text[]) =>
  html`<ul>
    ${items.map(item => html`<li>${item}</li>`)}
  </ul>`;

/** Labelled values, without those that are unset. */
export const facts = (values: Record<string, Text | undefined>) =>
  html`<dl>
    ${Object.entries(values).map(
      ([label, value]) =>
        value &&
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;

export const sections = (contents: Record<string, Html | (Html | undefined)[]>) =>
  Object.entries(contents).map(
    ([heading, content], index) =>
      html`<section>
        <h2>${index + 1}. ${heading}</h2>
        ${content}
      </section>`,
  );

const footerLink = (page: LegalPage, current: LegalPage) =>
  html`<a href="${page.path}" aria-current="${page === current ? 'page' : 'false'}"
    >${page.title}</a
  >`;

export const documentPage = (page: LegalPage, content: Html) =>
  layout({
    title: page.title,
    style: documentStyle,
    body: html`
      <header><p>한소절</p></header>
      <main>${content}</main>
      <footer>
        <nav aria-label="약관과 정책">
          ${Object.values(LEGAL_PAGES).map(other => footerLink(other, page))}
        </nav>
      </footer>
    `,
  });
