const ADDRESS = /@|\w\.(com|net|org|kr|jp)\b/i;
const SHORTEST_PHONE_NUMBER = 7;

/** A display name fit for a public page, or null if it is unset or could be a way to reach them. */
export function publicName(displayName: string | null): string | null {
  const name = displayName?.trim();
  if (!name) return null;
  const plain = name.normalize('NFKC');
  const digits = plain.match(/[\p{Nd}공영일이삼사오육칠팔구]/gu)?.length ?? 0;
  return ADDRESS.test(plain) || digits >= SHORTEST_PHONE_NUMBER ? null : name;
}
