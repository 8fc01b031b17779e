import { defineConfig } from 'vite';
import packageJson from './package.json' with { type: 'json' };

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    rolldownOptions: { input: ['src/main.ts', 'src/operator.ts'] },
  },
  // Core is TypeScript source, which Node cannot import, so it is bundled with its dependencies.
  ssr: {
    noExternal: true,
    external: Object.keys(packageJson.dependencies).filter((name) => name !== '@boat-logging/core'),
  },
});
