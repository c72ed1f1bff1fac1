import type { StudyEvent } from '@hansojeol/study';
import { sql } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { prepared } from '../database/prepared';
import { studyEvents } from './tables';

const insertEvents = prepared('append_events', db =>
  db
    .insert(studyEvents)
    .select(
      sql`select ${sql.placeholder('userId')}, (event->>'id')::uuid, event, now()
        from jsonb_array_elements(${sql.placeholder('events')}) as event`,
    )
    .onConflictDoNothing()
    .returning({ id: studyEvents.id }),
);

/** Stores the events and returns those seen for the first time. */
export async function appendEvents(tx: Queries, userId: string, events: StudyEvent[]) {
  if (events.length === 0) return [];
  const inserted = await insertEvents(tx).execute({ userId, events: JSON.stringify(events) });
  const freshIds = new Set(inserted.map(({ id }) => id));
  return events.filter(event => freshIds.has(event.id));
}
