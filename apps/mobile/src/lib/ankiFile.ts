import type { Jlpt, Snapshot } from '@hansojeol/study';

interface ExportedWord {
  lemma: string;
  jlpt: Jlpt;
  snapshots: Snapshot[];
}

// With html off, Anki escapes markup itself. It matches notes by their first field, the lemma,
// so a second import updates them rather than adding more.
const HEADERS = ['#separator:Tab', '#html:false', '#notetype:Basic', '#tags column:3'];

const FORMULA = /^\s*[=+\-@＝＋－＠]/;

function cell(text: string) {
  const inert = FORMULA.test(text) ? `'${text}` : text;
  return `"${inert.replaceAll('"', '""')}"`;
}

function backOf({ lemma, snapshots }: ExportedWord) {
  const senses = snapshots.map(({ reading, meaningKo }) =>
    reading === lemma ? meaningKo : `${reading}\n${meaningKo}`,
  );
  const line = snapshots.find(snapshot => snapshot.line)?.line;
  return [...new Set(senses), '', line?.text, line?.translationKo].join('\n').trim();
}

const tagsOf = ({ jlpt }: ExportedWord) => (jlpt === 'none' ? '한소절' : `한소절 JLPT_${jlpt}`);

/** A text file that Anki 2.1.54 and later import with no settings changed. */
export function ankiFile(words: ExportedWord[]): string {
  const rows = words.map(word => [word.lemma, backOf(word), tagsOf(word)].map(cell).join('\t'));
  return [...HEADERS, ...rows, ''].join('\n');
}
