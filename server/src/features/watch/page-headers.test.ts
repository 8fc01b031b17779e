import { expect, test } from 'vitest';
import { getPageHeaders } from './page-headers';

test.each([
  ['https://tiles.example.com/{z}/{x}/{y}.png?key=1', 'https://tiles.example.com'],
  ['https://{s}.tiles.example.com/{z}/{x}/{y}.png', 'https://*.tiles.example.com'],
  ['http://127.0.0.1:8080/{z}/{x}/{y}', 'http://127.0.0.1:8080'],
])('tiles at %s allow images from %s only', (urlTemplate, origin) => {
  expect(getPageHeaders({ urlTemplate })['content-security-policy']).toContain(
    `; img-src data: ${origin};`,
  );
});
