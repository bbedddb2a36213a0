import { createRange } from '@arba/domain';
import { countLiveListeners, cutDatabaseConnections } from '../support/cutConnections';
import { startServerProcess } from '../support/serverProcess';
import { test as base, expect, getButton, getVisibleText } from './fixtures';
import { createOpenSession } from './offlineSteps';

const CUT_COUNT = 6;
const PROCESS_COUNT = 2;

const test = base.extend({
  /** A confirmed player's browser, and the standby player's, which is attached to a second process. */
  async pages({ server, openApp }, provide) {
    // The second process runs on the system clock.
    server.clock.setNow(new Date().toISOString());
    const { player, others, params } = await createOpenSession(server);
    for (const joiner of [...others, player]) await joiner.call('joinSession', { params });
    const secondProcess = await startServerProcess(server);
    try {
      const confirmedPage = await openApp(others[0]);
      const standbyPage = await openApp(player, '/', { baseURL: secondProcess.origin });
      await expect(getVisibleText(standbyPage, '1st on standby')).toBeVisible();
      await provide({ confirmedPage, standbyPage });
    } finally {
      await secondProcess.stop();
    }
  },
});

test('a drop shows in a browser that is attached to another process', async ({ pages }) => {
  await getButton(pages.confirmedPage, 'Drop out').click();

  await expect(getVisibleText(pages.standbyPage, "You're in")).toBeVisible();
});

test('changes cross processes after repeated database disconnections', async ({
  server,
  pages,
}) => {
  for (const cutNumber of createRange(1, CUT_COUNT)) {
    expect(await cutDatabaseConnections(server), `cut ${cutNumber}`).toBeGreaterThanOrEqual(
      PROCESS_COUNT,
    );
    await expect.poll(() => countLiveListeners(server)).toBe(PROCESS_COUNT);
  }

  await getButton(pages.confirmedPage, 'Drop out').click();
  await expect(getVisibleText(pages.standbyPage, "You're in")).toBeVisible();

  // The drop may have arrived with the read after the reconnection; this join cannot.
  await getButton(pages.confirmedPage, 'Join').click();
  await expect(getVisibleText(pages.standbyPage, '1 on standby')).toBeVisible();
});
