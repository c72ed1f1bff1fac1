import { CARD_RADIUS, CARD_SIZE, STAGE } from '@hansojeol/design/card';

const { width, height } = CARD_SIZE;
const corner = (side: number) => `${((100 * CARD_RADIUS) / side).toFixed(2)}%`;

// One title is not worth the Japanese font's megabytes, so the phone's own face sets its kanji.
export const pageStyle = `
:root{color-scheme:dark}
body{background:${STAGE.background};color:${STAGE.text};text-align:center;line-height:1.5}
[lang=ja]{font-family:inherit}
h1,p{margin:0;max-width:26rem;text-wrap:balance}
h1{font-size:1.375rem;line-height:1.4;letter-spacing:-.02em}
main{display:flex;flex-direction:column;align-items:center;justify-content:center;gap:4px;min-height:100vh;min-height:100svh;padding:32px 24px;overflow:hidden}
.card{width:min(76vw,320px);height:auto;aspect-ratio:${width}/${height};margin:20px 0;border-radius:${corner(width)}/${corner(height)};box-shadow:0 0 120px -16px var(--glow)}
.missing{width:112px;border:2px dashed ${STAGE.muted};border-radius:12px;rotate:-6deg;opacity:.6}
.grade{color:var(--grade);font-weight:700;font-size:.9375rem}
.title{font-size:1.125rem;font-weight:700}
.quiet{color:${STAGE.muted};font-size:.875rem}
main>:not(.card){position:relative}
footer{margin-top:28px}`;
