import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createRange } from '@arba/domain';
import { onTestFinished, vi } from 'vitest';
import { createGroup, createSession } from '../support/factories';
import type { Cluster } from './startCluster';

const WRITER_COUNT = 4;
const RETRY_OPTIONS = { timeout: 60_000, interval: 20 };

/** A client that repeats a write with the same key, on the next process, after no answer or a 503. */
function createRetryingClient(cluster: Cluster, user) {
  let attemptCount = 0;
  async function call(name, input) {
    const key = randomUUID();
    const { status, data } = await vi.waitFor(async () => {
      attemptCount += 1;
      const response = await cluster.connect(user, attemptCount).request(name, input, key);
      if (response.status === 503) throw new Error(`${name} answered 503.`);
      return response;
    }, RETRY_OPTIONS);
    if (status !== 200) throw new Error(`${name} answered ${status}: ${JSON.stringify(data)}`);
    return data;
  }
  return { ...user, call };
}

/**
 * Keeps writing until `stop`. Each round creates a session with two places, which three players
 * join and the first leaves, so that the third is promoted and notified.
 */
export async function startWriters(cluster: Cluster) {
  const fixture = await createGroup(cluster, { playerCount: 3, rules: { maxPerCourt: 2 } });
  const [admin, ...joiners] = [fixture.admin, ...fixture.players].map((user) =>
    createRetryingClient(cluster, user),
  );
  const sessionIds: string[] = [];
  const progress = new EventEmitter();
  let isStopped = false;

  async function runWriter() {
    while (!isStopped) {
      const { id } = await createSession(cluster, { ...fixture, admin }, { joiners });
      await joiners[0].call('dropSession', { params: { id } });
      sessionIds.push(id);
      progress.emit('round');
    }
  }
  const completion = Promise.all(createRange(1, WRITER_COUNT).map(runWriter));

  async function stop() {
    isStopped = true;
    await completion;
  }
  onTestFinished(stop);

  return {
    players: fixture.players,
    /** One for each round whose writes were all acknowledged. */
    sessionIds,
    stop,
    async waitForRounds(roundCount: number) {
      const targetCount = sessionIds.length + roundCount;
      while (sessionIds.length < targetCount) {
        await Promise.race([once(progress, 'round'), completion]);
      }
    },
  };
}

export type Writers = Awaited<ReturnType<typeof startWriters>>;
