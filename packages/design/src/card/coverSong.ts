import type { Card, CardIdentity } from '@hansojeol/study';

/**
 * The song whose artwork a card wears: its own, or for an artist card the first by that artist to
 * earn the learner a card. `songOf` looks a song up by its id.
 */
export function coverSong<Song extends { artistId: string }>(
  { kind, refId }: CardIdentity,
  held: Iterable<Pick<Card, 'kind' | 'refId' | 'earnedAt'>>,
  songOf: (songId: string) => Song | undefined,
): Song | undefined {
  if (kind === 'song') return songOf(refId);
  const [first] = [...held]
    .filter(card => card.kind === 'song' && songOf(card.refId)?.artistId === refId)
    .sort((a, b) => a.earnedAt - b.earnedAt || (a.refId < b.refId ? -1 : 1));
  return first && songOf(first.refId);
}
