// Reads the source maps under each given directory, and fails if a bundle holds dev/ or test/ code.
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const UNSHIPPED_SOURCE = /^(\.\.\/|\/)*(dev|test|bench)\/|\/__tests__\//;
const SHIPPED_SOURCE = /^(\.\.\/|\/)*packages\/domain\/src\//;

function listSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(directory, file), 'utf8')).sources);
}

for (const directory of process.argv.slice(2)) {
  const sources = listSources(directory);
  // Shows that the maps name project files in the form that UNSHIPPED_SOURCE expects.
  if (!sources.some((source) => SHIPPED_SOURCE.test(source))) {
    throw new Error(`The source maps in ${directory} name no file of packages/domain.`);
  }
  const unshipped = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshipped.length > 0) throw new Error(`${directory} holds ${unshipped.join(', ')}.`);
  console.log(`${directory}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
