import { fork } from 'node:child_process';

/** Starts one seeded server for both platforms, and describes it in `SEEDED_SERVER`. */
export default async function startSeededServer() {
  const child = fork('dev/runScript.mjs', ['test/phone/seededServer.ts']);
  const description = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The seeded server exited with code=${code}.`)));
  });
  process.env.SEEDED_SERVER = JSON.stringify(description);
  globalThis.seededServerProcess = child;
}
