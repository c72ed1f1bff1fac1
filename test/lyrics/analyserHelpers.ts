import { loadAnalyser } from '@hansojeol/lyrics/analyser';

export const analyser = await loadAnalyser();

export const analyseSong = (texts: string[], options?) =>
  analyser.analyse(
    texts.map(text => ({ text, translationKo: '', startMs: null, endMs: null })),
    options,
  );

export const lineOf = (text: string, options?) => analyseSong([text], options)[0];

/** The token that the text marks with square brackets, if the analyser finds just that word. */
export function marked(text: string, options?) {
  const [charStart, charEnd] = [text.indexOf('['), text.indexOf(']') - 1];
  const { tokens } = lineOf(text.replace(/[[\]]/g, ''), options);
  return tokens.find(token => token.charStart === charStart && token.charEnd === charEnd);
}
