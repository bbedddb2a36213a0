import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import getPort, { portNumbers } from 'get-port';

const HOST = '127.0.0.1';
/** Below the ephemeral range, so the system never assigns one of these to another socket. */
const FIRST_PORT = 21_000;
const LAST_PORT = 29_999;

/** Binds the UDP port of the same number, as a lock that lasts until this process exits. */
async function lockPort(port: number) {
  const socket = createSocket('udp4').unref();
  try {
    await once(socket.bind(port, HOST), 'listening');
    return true;
  } catch {
    socket.close();
    return false;
  }
}

/** A TCP port that stays free before a server listens on it, and while that server restarts. */
export async function reservePort() {
  for (const port of portNumbers(FIRST_PORT, LAST_PORT)) {
    if ((await lockPort(port)) && (await getPort({ port, host: HOST })) === port) return port;
  }
  throw new Error(`No port from ${FIRST_PORT} to ${LAST_PORT} is free.`);
}
