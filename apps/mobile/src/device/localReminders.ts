import { addDays, localDateOf, partsOf, type LocalDate } from '@hansojeol/study';
import { Mutex } from 'es-toolkit/promise';
import { clockTimeOf } from '../lib/clockTime';
import type { DueOn, ReminderService } from './reminders';
import type { Clock } from './services';

/** Within the pending limits: 50 on Android, 64 on iOS. */
export const REMINDER_DAYS = 30;

export interface Reminder {
  id: string;
  at: number;
  title: string;
  body: string;
}

/** The phone's notification centre. */
export interface Notifier extends Omit<ReminderService, 'schedule' | 'cancel'> {
  replacePending(reminders: Reminder[], isExact: boolean): Promise<void>;
}

function instantOf(date: LocalDate, time: string) {
  const { year, month, day } = partsOf(date);
  const { hour, minute } = clockTimeOf(time);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

/** One trigger a day, because a repeating one cannot skip tonight and keep tomorrow. */
function plan(clock: Clock, time: string, dueToday: number, dueOn: DueOn): Reminder[] {
  const today = localDateOf(clock.now(), clock.timeZone());
  return Array.from({ length: REMINDER_DAYS }, (_, offset) => addDays(today, offset))
    .map(date => ({
      date,
      at: instantOf(date, time),
      due: date === today ? dueToday : dueOn(date),
    }))
    .filter(({ at, due }) => due > 0 && at > clock.now())
    .map(({ date, at, due }) => ({
      id: `review-${date}`,
      at,
      title: '오늘의 복습 시간이에요',
      body: `단어 ${due}개가 기다리고 있어요.`,
    }));
}

export function localReminders(notifier: Notifier, clock: Clock, dueOn: DueOn): ReminderService {
  const { replacePending, ...permissions } = notifier;
  const turn = new Mutex();
  let applied: string | undefined;

  async function apply(wanted: () => Reminder[]) {
    await turn.acquire();
    try {
      const permission = await notifier.permission();
      const reminders = permission === 'granted' || permission === 'inexact' ? wanted() : [];
      const summary = JSON.stringify([permission, reminders]);
      if (summary === applied) return;
      applied = undefined;
      await replacePending(reminders, permission === 'granted');
      applied = summary;
    } finally {
      turn.release();
    }
  }

  return {
    ...permissions,
    schedule: (time, dueCount) => apply(() => plan(clock, time, dueCount, dueOn)),
    cancel: () => apply(() => []),
  };
}
