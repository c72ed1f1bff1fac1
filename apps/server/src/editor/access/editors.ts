import { canonicalEmail, field, recipientSchema, Refusal } from '@hansojeol/study';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { editors } from './tables';

export async function grantEditor(db: Queries, email: string) {
  field.parse(recipientSchema, { email });
  await db
    .insert(editors)
    .values({ email: canonicalEmail(email) })
    .onConflictDoNothing();
}

/** Their open sessions end with the role. */
export async function revokeEditor(db: Queries, email: string) {
  const { rowCount } = await db.delete(editors).where(eq(editors.email, canonicalEmail(email)));
  if (!rowCount) throw new Refusal('not_found', '편집자로 등록된 주소가 아니에요.');
}
