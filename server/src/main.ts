import { fileURLToPath } from 'node:url';
import { readSettings } from '#platform/settings';
import { bootstrap } from './bootstrap';

function exitWithError(reason: string): never {
  console.error(`Arba cannot start. ${reason}`);
  process.exit(1);
}

const settings = readSettings(process.env);
if (!settings.ok) exitWithError(`Check these settings:\n${settings.error}`);

const server = await bootstrap({
  settings: settings.value,
  webDirectory: fileURLToPath(new URL('../web', import.meta.url)),
}).catch((error: Error) => exitWithError(error.message));
server.app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
