import { once } from 'node:events';

export default async function stopSeededServer() {
  globalThis.seededServerProcess.disconnect();
  await once(globalThis.seededServerProcess, 'exit');
}
