import { systemClock } from '@arba/server/platform/clock';
import { onTestFinished } from 'vitest';
import { createApiClient } from '../../dev/support/apiClient';
import { startServerProcess } from '../support/serverProcess';
import { createTestEnvironment, type UserOptions } from '../support/testEnvironment';

const VARIABLES = {
  DATABASE_POOL_SIZE: '5',
  // Keeps the outcome independent of how busy the machine is.
  DATABASE_TIMEOUT_MS: '100000',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
};

/** Starts two release processes on one new database, for the calling test only. */
export async function startCluster() {
  const environment = await createTestEnvironment();
  onTestFinished(() => environment.destroy());

  async function startProcess() {
    const serverProcess = await startServerProcess(environment, VARIABLES);
    onTestFinished(() => serverProcess.stop());
    return serverProcess;
  }
  const processes = await Promise.all([startProcess(), startProcess()]);

  /** A client for `user` whose requests go to the process at `index`, modulo the process count. */
  function connect(user: { token: string }, index: number) {
    return createApiClient(processes[index % processes.length].origin, user.token);
  }

  return {
    ...environment,
    clock: systemClock,
    processes,
    startProcess,
    connect,
    async createUser(options?: UserOptions) {
      const user = await environment.insertUser(options);
      return { ...user, ...connect(user, 0) };
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
