import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { reservePort } from './reservePort';
import type { TestEnvironment } from './testEnvironment';

const STARTUP_TIMEOUT_MS = 90_000;

interface ProcessOptions {
  nodeArguments?: string[];
  stdout?: 'inherit' | 'ignore';
}

async function isHealthy(origin: string) {
  const response = await fetch(`${origin}/api/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the built release server as a child process, on the system clock. */
export async function startServerProcess(
  environment: Pick<TestEnvironment, 'getVariables'>,
  variables: Record<string, string> = {},
  { nodeArguments = ['dist/server/main.mjs'], stdout = 'inherit' }: ProcessOptions = {},
) {
  const env = {
    ...process.env,
    ...environment.getVariables(await reservePort()),
    ...variables,
  };
  const origin = `http://127.0.0.1:${env.PORT}`;
  const child = spawn(process.execPath, nodeArguments, {
    env,
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exit;
  }

  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(origin))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await stop('SIGKILL');
      throw new Error(
        `The server at ${origin} did not become healthy; exitCode=${child.exitCode}.`,
      );
    }
    await sleep(100);
  }
  return { origin, port: env.PORT, pid: child.pid, stop };
}
