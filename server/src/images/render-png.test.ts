import { expect, test } from 'vitest';
import { renderPng } from './render-png';

const PNG_WIDTH_OFFSET = 16;

const createSvg = (text) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 20"><text y="15">${text}</text></svg>`;

test('the image has the requested width', async () => {
  const png = await renderPng(createSvg(''), 200);
  expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(200);
});

test('text is drawn without system fonts', async () => {
  expect(await renderPng(createSvg('Cowes'), 200)).not.toEqual(await renderPng(createSvg(''), 200));
});

test('a letter that the font lacks is drawn without its diacritic', async () => {
  expect(await renderPng(createSvg('Ḩadīd'), 200)).toEqual(
    await renderPng(createSvg('Hadīd'), 200),
  );
});

test.each([
  ['Greek', 'Θάλασσα', 'Γοργόνα'],
  ['Cyrillic', 'Чайка', 'Волна'],
])('%s names of equal length are drawn differently', async (_, first, second) => {
  expect(await renderPng(createSvg(first), 200)).not.toEqual(
    await renderPng(createSvg(second), 200),
  );
});

test('text that no font can draw is omitted', async () => {
  expect(await renderPng(createSvg('Maru海⛵'), 200)).toEqual(
    await renderPng(createSvg('Maru'), 200),
  );
});
