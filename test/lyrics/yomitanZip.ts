import AdmZip from 'adm-zip';

const INDEX = { title: '연습 사전', revision: '1', format: 3, attribution: 'CC0' };

/** A Yomitan archive of the given files; anything but a string or bytes is written as JSON. */
export function yomitanZip(files: Record<string, unknown>, folder = ''): Buffer {
  const zip = new AdmZip();
  for (const [name, content] of Object.entries({ 'index.json': INDEX, ...files })) {
    if (content === undefined) continue;
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    zip.addFile(folder + name, isRaw ? content : JSON.stringify(content));
  }
  return zip.toBuffer();
}

export const termRow = (term: string, reading: string, glossary: unknown[], tags = '') => [
  term,
  reading,
  tags,
  '',
  0,
  glossary,
  0,
  '',
];

export const levelRow = (term: string, reading: string, displayValue: string) => [
  term,
  'freq',
  { reading, frequency: { value: 1, displayValue } },
];

export const structured = (...content: unknown[]) => ({ type: 'structured-content', content });

export function krdictRow(korean: string, tags: string, ...senses: string[]) {
  const content = senses.flatMap((equivalents, index) => [
    { tag: 'span', lang: 'ja', style: { fontWeight: 'bold' }, content: `その${index + 1}` },
    { tag: 'span', lang: 'ja', content: equivalents },
    { tag: 'div', lang: 'ja', content: '意味の説明。' },
    { tag: 'ul', lang: 'ko', content: [{ tag: 'li', content: '예문입니다.' }] },
  ]);
  return termRow(korean, korean, [structured({ tag: 'div', lang: 'ja', content })], tags);
}
