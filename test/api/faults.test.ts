import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { startMailbox, type Mailbox } from '../../dev/mailbox/mailbox';
import { countLiveListeners, cutDatabaseConnections } from '../support/cutConnections';
import { startCluster, type Cluster } from './startCluster';
import { startWriters, type Writers } from './startWriters';

const CUT_BURST_COUNT = 5;
/** The later cuts of a burst meet the connections that are being opened after the first. */
const CUT_DELAYS_MS = [0, 10, 20, 40, 80];

/** Simulates the two-minute timeout after which an unfinished job is given to another worker. */
async function expireJobLocks({ database }: Cluster) {
  await database.query(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '2 minutes'`,
  );
}

async function expectEachWriteStoredOnce({ database }: Cluster, { sessionIds, players }: Writers) {
  const { rows } = await database.query(`
    SELECT id,
      (SELECT json_object_agg("userId", status) FROM signups WHERE "sessionId" = sessions.id) AS statuses,
      ARRAY(SELECT "userId" FROM notices WHERE "sessionId" = sessions.id AND kind = 'promoted') AS "notifiedIds"
    FROM sessions ORDER BY id`);
  const [firstId, secondId, thirdId] = players.map((player) => player.id);
  const statuses = { [firstId]: 'dropped', [secondId]: 'confirmed', [thirdId]: 'confirmed' };

  expect(rows).toEqual(
    sessionIds.toSorted().map((id) => ({ id, statuses, notifiedIds: [thirdId] })),
  );
}

async function expectEachPromotionMailed({ messages }: Mailbox, { sessionIds, players }: Writers) {
  const isMailed = (sessionId: string) =>
    messages.some((mail) => mail.recipient === players[2].email && mail.text.includes(sessionId));

  await expect
    .poll(() => sessionIds.filter((id) => !isMailed(id)), { timeout: 60_000 })
    .toEqual([]);
}

async function expectBothProcessesHealthy(cluster: Cluster) {
  for (const { origin } of cluster.processes) {
    await expect.poll(() => fetch(`${origin}/api/health`)).toHaveProperty('status', 200);
  }
  await expect.poll(() => countLiveListeners(cluster)).toBe(2);
}

it('loses nothing when a process is killed and replaced', async () => {
  const cluster = await startCluster();
  const writers = await startWriters(cluster);
  await writers.waitForRounds(5);

  await cluster.processes[0].stop('SIGKILL');
  await writers.waitForRounds(5);
  await writers.stop();
  await expireJobLocks(cluster);
  cluster.processes[0] = await cluster.startProcess();

  await expectEachWriteStoredOnce(cluster, writers);
  await expectEachPromotionMailed(cluster.mailbox, writers);
  await expectBothProcessesHealthy(cluster);
});

it('loses nothing when database connections are cut again and again', async () => {
  const cluster = await startCluster();
  const writers = await startWriters(cluster);

  let cutCount = 0;
  for (let burstIndex = 0; burstIndex < CUT_BURST_COUNT; burstIndex += 1) {
    await writers.waitForRounds(3);
    for (const delayMs of CUT_DELAYS_MS) {
      await sleep(delayMs);
      cutCount += await cutDatabaseConnections(cluster, 0);
    }
  }
  await writers.stop();
  await expireJobLocks(cluster);

  expect(cutCount).toBeGreaterThan(CUT_BURST_COUNT);
  await expectEachWriteStoredOnce(cluster, writers);
  await expectEachPromotionMailed(cluster.mailbox, writers);
  await expectBothProcessesHealthy(cluster);
});

it('accepts writes while SMTP is down, and mails their notices once it is back', async () => {
  const cluster = await startCluster();
  await cluster.mailbox.close();
  const writers = await startWriters(cluster);
  const failedJobsSql = 'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL';

  await writers.waitForRounds(10);
  await expect.poll(() => cluster.database.query(failedJobsSql)).not.toHaveProperty('rowCount', 0);
  const mailbox = await startMailbox(Number(new URL(cluster.mailbox.smtpUrl).port));
  onTestFinished(() => mailbox.close());
  await writers.stop();

  await expectEachWriteStoredOnce(cluster, writers);
  await expectEachPromotionMailed(mailbox, writers);
  await expectBothProcessesHealthy(cluster);
});
