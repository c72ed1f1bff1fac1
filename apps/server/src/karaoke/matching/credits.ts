import { uniq } from 'es-toolkit';
import { looseKey } from '../../catalog/nameKey';

const GUESTS =
  /\s*[(（]\s*(?:feat|ft|featuring|prod|produced|with|duet|vo|cv)\b.*|(?<=[^a-z])(?:feat[. ]|ft\.|featuring ).*/i;
const BETWEEN_NAMES =
  /[,、×&/()]| x |\b(?:feat|ft|featuring|prod|produced by|with|duet|meets|from|vo|cv)\b/i;

/** Whose song it is: てにをは(Feat.Flower) is てにをは's. A duo stays whole, as Run Girls, Run! must. */
export const leadArtistOf = (listed: string) => listed.replace(GUESTS, '').trim() || listed;

const namesIn = (credit: string) =>
  [credit, ...credit.split(BETWEEN_NAMES).filter(name => /[\p{L}\p{N}]/u.test(name))].map(looseKey);

export interface CreditKeys {
  /** The lead credit as a whole, under each of its spellings. */
  wholes: string[];
  /** Those, and each name in them. */
  leads: string[];
  /** Those, and the guests. */
  everyone: string[];
}

export function creditKeysOf(spellings: string[]): CreditKeys {
  const credits = spellings.map(spelling => spelling.normalize('NFKC'));
  const leads = credits.map(leadArtistOf);
  return {
    wholes: leads.map(looseKey),
    leads: uniq(leads.flatMap(namesIn)),
    everyone: uniq([...leads, ...credits].flatMap(namesIn)),
  };
}

/** From 3, the same credit, to 0. A shared guest says nothing: everyone features 初音ミク. */
export function creditLikeness(a: CreditKeys, b: CreditKeys): number {
  const meet = (ours: string[], theirs: string[]) => ours.some(key => theirs.includes(key));
  if (meet(a.wholes, b.wholes)) return 3;
  if (meet(a.leads, b.leads)) return 2;
  return meet(a.leads, b.everyone) || meet(a.everyone, b.leads) ? 1 : 0;
}
