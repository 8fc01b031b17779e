import { defineConfig } from 'vite';

export default defineConfig({
  build: { ssr: 'src/main.ts', target: 'node20' },
  // Core is TypeScript source, which Node cannot import. Other dependencies stay external.
  ssr: { noExternal: ['@boat-logging/core'] },
});
