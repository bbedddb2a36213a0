import { networkInterfaces } from 'node:os';
import { toString as renderQrCode } from 'qrcode';
import { TEST_LOGINS } from '../logins/accounts';

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

export async function printInstructions(expoPort: number, serverPort: number): Promise<void> {
  const lanAddress = findLanAddress();
  if (lanAddress) {
    const phoneUrl = `exp://${lanAddress}:${expoPort}`;
    console.log(await renderQrCode(phoneUrl, { type: 'terminal', small: true }));
    console.log(`On a phone on this network, scan the code or open ${phoneUrl} in Expo Go.`);
  }
  console.log(`
Arba is running. Ctrl-C stops it.

  App      http://localhost:${expoPort}
  Mailbox  http://localhost:${serverPort}/dev/mail
  API      http://localhost:${serverPort}/api/openapi.json

Sign in with any address and the code from the mailbox, or tap a test login:
${TEST_LOGINS.map(({ email, label }) => `  ${label} (${email})`).join('\n')}
`);
}
