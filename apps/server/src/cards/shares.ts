import { randomBytes } from 'node:crypto';
import { Refusal, type CardShare, type Row } from '@hansojeol/study';
import { and, eq, sql } from 'drizzle-orm';
import type { Database, Queries } from '../database/connect';
import { plainHash } from '../hashes';
import { saveRows, withLearner } from '../study/rows';
import { cardShares } from './tables';

const { slug, kind, refId, grade, signatureVersion, signaturePng } = cardShares;

/** `cardId`, in SQL. */
export const sharedCardId = sql<string>`${kind} || '.' || ${refId} || '.' || ${grade}`;

interface StoredShare {
  slug: string;
  signatureVersion: string | null;
}

export const shareOf = ({ slug, signatureVersion }: StoredShare): CardShare => ({
  shareSlug: slug,
  signatureUrl: signatureVersion && `/c/${slug}/signature.png?v=${signatureVersion}`,
});

// Hexadecimal, because messengers leave a final `-` or `_` out of a link.
const newSlug = () => randomBytes(16).toString('hex');
const versionOf = (png: Uint8Array) => plainHash(png).replace(/[-_]/g, '').slice(0, 12);

/** Gives a slug to each card among the rows that has none yet, and returns their `share` rows. */
export async function shareNewCards(tx: Queries, userId: string, rows: Row[]): Promise<Row[]> {
  const cards = rows.filter(row => row.kind === 'card');
  if (cards.length === 0) return [];
  const created = await tx
    .insert(cardShares)
    .values(cards.map(({ value }) => ({ ...value, userId, slug: newSlug() })))
    .onConflictDoNothing()
    .returning({ id: sharedCardId, slug, signatureVersion });
  return created.map(share => ({ kind: 'share', id: share.id, value: shareOf(share) }));
}

export const signCard = (db: Database, userId: string, cardId: string, png: Buffer<ArrayBuffer>) =>
  withLearner(db, userId, async tx => {
    const [signed] = await tx
      .update(cardShares)
      .set({ signaturePng: png, signatureVersion: versionOf(png) })
      .where(and(eq(cardShares.userId, userId), eq(sharedCardId, cardId)))
      .returning({ slug, signatureVersion });
    if (!signed) throw new Refusal('not_found', '카드를 찾을 수 없어요.');
    const share = shareOf(signed);
    await saveRows(tx, userId, [{ kind: 'share', id: cardId, value: share }]);
    return share;
  });

/** Refuses a version that re-signing has replaced. */
export async function findSignature(db: Queries, shareSlug: string, version: string) {
  const [found] = await db
    .select({ signaturePng, signatureVersion })
    .from(cardShares)
    .where(eq(slug, shareSlug));
  if (!found?.signaturePng || found.signatureVersion !== version) {
    throw new Refusal('not_found', '사인을 찾을 수 없어요.');
  }
  return found.signaturePng;
}
