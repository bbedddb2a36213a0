// Bundles a TypeScript script and runs it: `node dev/runScript.mjs <file> [arguments]`.
// NestJS needs decorator metadata, which rolldown emits and plain type stripping does not.
import { basename, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'rolldown';
import { NODE_BUNDLE_OPTIONS } from '../server/rolldown.config.mjs';

const [input] = process.argv.splice(2, 1);
const outputFile = resolve(`dev/.build/${basename(input, '.ts')}.mjs`);

await build({
  ...NODE_BUNDLE_OPTIONS,
  input: resolve(input),
  output: { file: outputFile, sourcemap: true, keepNames: true },
});
process.setSourceMapsEnabled(true);
await import(pathToFileURL(outputFile).href);
