import {
  achievement,
  CARD_SIZE,
  cardName,
  GRADE_LOOKS,
  imagePath,
  PREVIEW,
  sharePath,
  STAGE,
  TAGLINE,
} from '@hansojeol/design/card';
import { partsOf } from '@hansojeol/study';
import { html } from 'hono/html';
import { layout, type Html } from '../pages/layout';
import { pageStyle } from './pageStyle';
import { publicName } from './publicName';
import type { SharedCard } from './sharedCard';
import { shareOf } from './shares';

const onStage = (title: string, content: Html, head?: Html) =>
  layout({
    title,
    head: html`
      <meta name="theme-color" content="${STAGE.background}" />
      <meta name="robots" content="noindex" />
      ${head}
    `,
    style: pageStyle,
    body: html`<main>
      ${content}
      <footer>
        <b>한소절</b>
        <p class="quiet">${TAGLINE}</p>
      </footer>
    </main>`,
  });

function describe(card: SharedCard) {
  const subject = card.artist ? `${card.title} - ${card.artist}` : card.title;
  const owner = publicName(card.displayName);
  const { year, month, day } = partsOf(card.earnedOn);
  const date = `${year}년 ${month}월 ${day}일`;
  const signed = card.signatureVersion ? ' 직접 쓴 사인이 있어요.' : '';
  return {
    title: `${subject} · ${cardName(card)}`,
    label: owner ? `${owner} 님의 ${cardName(card)}` : cardName(card),
    date,
    alt: `${subject}, ${date}에 받은 ${cardName(card)}예요.${signed}`,
  };
}

export function cardPage(card: SharedCard, publicUrl: string) {
  const share = shareOf(card);
  const { title, label, date, alt } = describe(card);
  const { color, glow } = GRADE_LOOKS[card.grade];
  const [what, howMuch] = achievement(card);

  const previewTags = html`
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="한소절" />
    <meta property="og:locale" content="ko_KR" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${what} ${howMuch}. ${TAGLINE}, 한소절" />
    <meta property="og:url" content="${publicUrl + sharePath(share)}" />
    <meta property="og:image" content="${publicUrl + imagePath(share, 'preview.png')}" />
    <meta property="og:image:width" content="${PREVIEW.width}" />
    <meta property="og:image:height" content="${PREVIEW.height}" />
    <meta property="og:image:alt" content="${alt}" />
    <meta name="twitter:card" content="summary_large_image" />
  `;
  const content = html`
    <p class="grade" style="--grade:${color}">${label}</p>
    <h1>${what} <br />${howMuch}</h1>
    <img
      class="card"
      style="--glow:${glow}"
      src="${imagePath(share, 'card.jpg')}"
      width="${CARD_SIZE.width}"
      height="${CARD_SIZE.height}"
      alt="${alt}"
    />
    <p class="title" lang="ja">${card.title}</p>
    ${card.artist && html`<p class="quiet" lang="ja">${card.artist}</p>`}
    <p class="quiet"><time datetime="${card.earnedOn}">${date}</time>에 받았어요</p>
  `;
  return onStage(title, content, previewTags);
}

export const missingCardPage = () =>
  onStage(
    '카드를 찾을 수 없어요',
    html`
      <div class="card missing"></div>
      <h1>카드를 찾을 수 없어요</h1>
      <p class="quiet">주소가 잘못되었거나 지워진 카드예요. <br />링크를 다시 확인해 보세요.</p>
    `,
  );
