import { defineConfig } from 'rolldown';

/** Matches an installed package. Arba's workspaces and the decorator helpers are bundled. */
export const INSTALLED_PACKAGE = /^(?!@arba\/|@oxc-project\/|[a-z]:[\\/])[@a-z]/i;

export default defineConfig({
  input: ['src/main.ts', 'src/bootstrap.ts', 'src/data-source.ts'],
  platform: 'node',
  external: INSTALLED_PACKAGE,
  output: {
    dir: '../dist/server',
    cleanDir: true,
    sourcemap: true,
    keepNames: true,
    entryFileNames: '[name].mjs',
    chunkFileNames: '[name]-[hash].mjs',
  },
});
