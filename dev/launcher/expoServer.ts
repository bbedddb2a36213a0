import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Runs Expo's development server for the project in dev/, without contacting Expo's own hosts. */
export function startExpo(expoPort: number, serverPort: number): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, 'start', '--port', String(expoPort)], {
    cwd: 'dev',
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SERVER_PORT: String(serverPort),
    },
  });
}

export async function waitForExpo(expoPort: number): Promise<void> {
  while (!(await fetch(`http://localhost:${expoPort}/status`).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}
