import { fileURLToPath } from 'node:url';
import { readSettings } from '#platform/settings';
import { bootstrap } from './bootstrap';

const settings = readSettings(process.env);
if (!settings.ok) {
  console.error(`Arba cannot start.\n${settings.error}`);
  process.exit(1);
}

const server = await bootstrap({
  settings: settings.value,
  webDirectory: fileURLToPath(new URL('../web', import.meta.url)),
});
server.app.enableShutdownHooks(['SIGINT', 'SIGTERM']);
