import { uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { looseKey, nameKey } from '../../catalog/nameKey';

const GUESTS =
  /\(\s*(?:feat|ft|featuring|prod|produced|with|duet|vo|cv)\b.*|(?<=[^a-z])(?:feat[. ]|ft\.|featuring ).*/i;
const BETWEEN_NAMES =
  /[,、×&/()]| x |\b(?:feat|ft|featuring|prod|produced by|with|duet|meets|from|vo|cv)\b/i;

/** Whose song it is: てにをは(Feat.Flower) is てにをは's. A duo stays whole, as Run Girls, Run! must. */
export function leadArtistOf(listed: string): string {
  const guestsAt = listed.replace(/[！-～\u3000]/g, wide => wide.normalize('NFKC')).search(GUESTS);
  return guestsAt > 0 ? listed.slice(0, guestsAt).trim() : listed;
}

/** Which artist's record a credit belongs to. With no title to go by, ユーリ must not be ゆり. */
export function artistKeyOf(listed: string): string {
  const key = nameKey(leadArtistOf(listed)).replace(/(?<=[ァ-ヺ])-/g, 'ー');
  return key.replace(/[^\p{L}\p{N}]/gu, '') || key;
}

const namesIn = (credit: string) =>
  [credit, ...credit.split(BETWEEN_NAMES).filter(name => /[\p{L}\p{N}]/u.test(name))].map(looseKey);

export interface CreditKeys {
  /** The lead credit. */
  whole: string;
  /** That, and each name in it. */
  leads: string[];
  /** Those, and the guests. */
  everyone: string[];
}

// A list names the same artists over and over.
const recentCredits = new LRUCache<string, CreditKeys>({
  max: 20_000,
  memoMethod(listed) {
    const credit = listed.normalize('NFKC');
    const lead = leadArtistOf(listed).normalize('NFKC');
    const leads = uniq(namesIn(lead));
    return { whole: looseKey(lead), leads, everyone: uniq([...leads, ...namesIn(credit)]) };
  },
});

export const creditKeysOf = (listed: string) => recentCredits.memo(listed);

/** The likeness of two credits when the lead of one is only a guest in the other. */
export const BY_GUEST = 1;

/** From 3, the same credit, to 0. A shared guest says nothing: everyone features 初音ミク. */
export function creditLikeness(a: CreditKeys, b: CreditKeys): number {
  const meet = (ours: string[], theirs: string[]) => ours.some(key => theirs.includes(key));
  if (a.whole === b.whole) return 3;
  if (meet(a.leads, b.leads)) return 2;
  return meet(a.leads, b.everyone) || meet(a.everyone, b.leads) ? BY_GUEST : 0;
}
