import { defineConfig } from 'vite';

export default defineConfig({
  // Relative, because the server's PUBLIC_URL can have a path.
  base: './',
  build: {
    // Leaflet's style sheet references images that the page never shows.
    assetsInlineLimit: 0,
    // The server renders the HTML, and refers to the entry by this name.
    rolldownOptions: { input: 'src/main.ts', output: { entryFileNames: 'main.js' } },
  },
});
