import { existsSync } from 'node:fs';
import { defineConfig } from 'rolldown';

/** Matches an installed package. Arba's own source and the decorator helpers are bundled. */
const INSTALLED_PACKAGE = /^(?!@\/|@arba\/|@oxc-project\/|[a-z]:[\\/])[@a-z]/i;

/** The output lies outside this workspace, so a version that npm nested in it must be bundled. */
function isExternal(id) {
  return INSTALLED_PACKAGE.test(id) && !existsSync(new URL(`node_modules/${id}`, import.meta.url));
}

export const NODE_BUNDLE_OPTIONS = { platform: 'node', external: isExternal };

export default defineConfig({
  ...NODE_BUNDLE_OPTIONS,
  input: ['./src/main.ts', './src/bootstrap.ts', './src/data-source.ts'],
  output: {
    dir: '../dist/server',
    cleanDir: true,
    sourcemap: true,
    keepNames: true,
    entryFileNames: '[name].mjs',
    chunkFileNames: '[name]-[hash].mjs',
  },
});
