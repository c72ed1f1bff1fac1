import { applyEvent, factsOf, putRow, REVIEW_GRADES, tablesOf } from '@hansojeol/study';
import { delay } from 'es-toolkit';
import { History } from '../../dev/history';

const BATCH = 13;
const MOST_FAILURES = 100;

/** Keeps each event until a server confirms it, and takes the servers in turn as a balancer would. */
export class Phone {
  history = new History('2027-01-04');
  tables = tablesOf([]);
  confirmed = new Set();
  cursor = 0;
  failures = [];

  constructor(
    readonly session,
    readonly song,
    private turn,
  ) {
    this.history.mark(song, ...factsOf(song).lemmas.slice(0, 5));
  }

  review(count) {
    const lemmas = [...this.history.tables.word.keys()];
    for (let done = 0; done < count; done++) {
      const step = this.history.events.length + this.turn;
      this.history.review(lemmas[step % lemmas.length], REVIEW_GRADES[step % REVIEW_GRADES.length]);
    }
  }

  get outbox() {
    return this.history.events.filter(({ id }) => !this.confirmed.has(id));
  }

  async post({ url }) {
    const response = await fetch(`${url}/v1/sync`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${this.session.token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ cursor: this.cursor, events: this.outbox.slice(0, BATCH) }),
    });
    return response.json();
  }

  async sync(servers, onConfirmed = () => {}) {
    while (this.failures.length < MOST_FAILURES) {
      const server = servers[this.turn++ % servers.length];
      const answer = await this.post(server).catch(() => ({ error: { code: 'no answer' } }));
      if (answer.error) {
        this.failures.push(answer.error.code);
        await delay(100);
        continue;
      }
      for (const row of answer.rows) putRow(this.tables, row);
      for (const id of answer.accepted) this.confirmed.add(id);
      this.cursor = answer.cursor;
      onConfirmed();
      if (answer.rejected[0]) throw new Error(answer.rejected[0].reason);
      if (!answer.more && this.outbox.length === 0) return;
    }
    throw new Error(`A phone gave up after: ${[...new Set(this.failures)]}`);
  }
}

/** What everything that these phones did adds up to, with each event counted once. */
export function expectedTables(phones) {
  const tables = tablesOf([]);
  for (const event of phones.flatMap(phone => phone.history.events)) {
    for (const row of applyEvent(tables, event)) putRow(tables, row);
  }
  return tables;
}
