import { html, raw } from 'hono/html';
import { themeCss } from './themeCss';

export type Html = ReturnType<typeof html>;

interface Page {
  title: string;
  head?: Html;
  /** Goes after the theme's own rules. */
  style: string;
  body: Html;
}

/** The frame of every public page. */
export const layout = ({ title, head, style, body }: Page) =>
  html`<!doctype html>
    <html lang="ko">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} | 한소절</title>
        ${head}
        <style>
          ${raw(themeCss + style)}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`;
