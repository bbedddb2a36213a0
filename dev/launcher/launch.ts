import getPort from 'get-port';
import { bootstrap } from '@arba/server/bootstrap';
import { startIdentityProvider } from '../identity/identityProvider';
import { startMailbox } from '../mailbox/mailbox';
import { DEV_DATABASE_NAME, ensureDevDatabase } from './devDatabase';
import { addDevRoutes } from './devRoutes';
import { createDevSettings } from './devSettings';
import { startExpo, waitForExpo } from './expoServer';
import { printInstructions } from './printInstructions';

async function launchDevelopment(): Promise<void> {
  const serverPort = await getPort({ port: Number(process.env.PORT ?? 3000) });
  const expoPort = await getPort({ port: 8081 });
  const mailbox = await startMailbox();
  const identityProvider = await startIdentityProvider(await getPort({ port: 3001 }));
  const variables = {
    ...identityProvider.variables,
    SMTP_URL: mailbox.smtpUrl,
    PUBLIC_URL: process.env.PUBLIC_URL ?? `http://localhost:${serverPort}`,
    PORT: String(serverPort),
    // A phone on the same network must reach the server.
    HOST: process.env.HOST ?? '0.0.0.0',
  };

  await ensureDevDatabase(variables);
  const { app } = await bootstrap({
    settings: createDevSettings(DEV_DATABASE_NAME, variables),
    configure: (application) => addDevRoutes(application, mailbox, expoPort),
  });

  const expo = startExpo(expoPort, serverPort);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  expo.once('exit', (exitCode) => void app.close().finally(() => process.exit(exitCode ?? 0)));

  await waitForExpo(expoPort);
  await printInstructions(expoPort, serverPort);
}

await launchDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
