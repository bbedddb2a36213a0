import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [{ test: { name: 'unit', include: ['{packages,server}/**/__tests__/*.test.ts'] } }],
  },
});
