import type { CardGrade } from '@hansojeol/study';
import { faces } from '../tokens';
import { CARD_RADIUS, CARD_SIZE, type CardFace } from './face';
import { GRADE_LOOKS, STAGE } from './looks';

const svg = (width: number, height: number, body: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;

const image = (href: string | null) =>
  href ? `<image x="25" y="25" width="500" height="500" href="${href}"/>` : '';

const text = (words: string, y: number, size: number) =>
  `<text x="40" y="${y}" font-size="${size}" font-family="${faces.japanese.bold}"><![CDATA[${words.replaceAll(']]>', ']]]]><![CDATA[>')}]]></text>`;

const art = (face: CardFace) =>
  `<rect width="${CARD_SIZE.width}" height="${CARD_SIZE.height}" rx="${CARD_RADIUS}" fill="${GRADE_LOOKS[face.grade].color}"/>` +
  image(face.artwork) +
  image(face.signature) +
  text(face.title, 640, 48) +
  text(face.artist, 700, 30) +
  text(face.earnedOn, 800, 24);

export const cardSvg = (face: CardFace) => svg(CARD_SIZE.width, CARD_SIZE.height, art(face));

export const storySvg = (face: CardFace) =>
  svg(
    1080,
    1920,
    `<rect width="1080" height="1920" fill="${STAGE.background}"/><g transform="translate(265 535)">${art(face)}</g>`,
  );

export const emblemSvg = (grade: CardGrade) =>
  svg(48, 48, `<circle cx="24" cy="24" r="22" fill="${GRADE_LOOKS[grade].color}"/>`);
