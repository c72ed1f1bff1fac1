import { Refusal } from '@hansojeol/study';
import { parse, type NumberParser } from 'lossless-json';

/** Parses an editor's file. A syntax error or a duplicate key is refused with its line number. */
export function parseJson(text: string, parseNumber: NumberParser = Number): unknown {
  try {
    return parse(text, null, parseNumber);
  } catch (cause) {
    const position = Number(/position (\d+)$/.exec(String(cause))?.[1] ?? 0);
    const line = text.slice(0, position).split('\n').length;
    throw new Refusal('invalid', `JSON이 ${line}번째 줄에서 끊겼거나 문법에 맞지 않아요.`, {
      cause,
    });
  }
}
