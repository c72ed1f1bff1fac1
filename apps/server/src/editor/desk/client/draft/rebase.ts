import { isEqual, pick, pickBy } from 'es-toolkit';
import type { Draft, DraftLine } from '../../../drafts/wire';

const cueOf = (line: DraftLine) => pick(line, ['translationKo', 'startMs', 'endMs']);

/** The part of a draft that is edited in the browser and saves itself. */
export const typedPartOf = ({ details, lines }: Draft) => ({ details, cues: lines.map(cueOf) });

const changes = <Fields extends object>(before: Fields, after: Fields): Partial<Fields> =>
  pickBy(after, (value, key) => !isEqual(value, before[key as keyof Fields]));

/** `latest`, with whatever was typed between `base` and `mine` and still has a place in it. */
export const rebase = (base: Draft, mine: Draft, latest: Draft): Draft => ({
  ...latest,
  details: { ...latest.details, ...changes(base.details, mine.details) },
  lines: latest.lines.map((line, index) => {
    const [before, after] = [base.lines[index], mine.lines[index]];
    return after && before?.written === line.written
      ? { ...line, ...changes(cueOf(before), cueOf(after)) }
      : line;
  }),
});
