// Fails if the scripts that index.html loads hold code that belongs in the chunk of webApp.ts.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The largest libraries that an invite does not need. Any value from `@arba/domain` brings zod. */
const DEFERRED_PACKAGES = [
  'react-hook-form',
  'react-native-gesture-handler',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'socket.io-client',
  'zod',
];

const [outputDirectory] = process.argv.slice(2);

function readOutputFile(path) {
  return readFileSync(join(outputDirectory, path), 'utf8');
}

const scriptPaths = readOutputFile('index.html').match(/_expo\/[^"]+\.js/g);
const sources = scriptPaths.flatMap((path) => JSON.parse(readOutputFile(`${path}.map`)).sources);
const foundPackages = DEFERRED_PACKAGES.filter((name) =>
  sources.some((source) => source.includes(`node_modules/${name}/`)),
);
if (foundPackages.length > 0) {
  throw new Error(
    `The web entry holds ${foundPackages.join(', ')}; see "The web entry" in docs/architecture.md.`,
  );
}
console.log(`The web entry: ${sources.length} modules, none from a deferred package`);
