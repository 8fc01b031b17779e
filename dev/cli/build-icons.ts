import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { renderPng } from '@boat-logging/server/images/render-png';

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../app/assets');
const COLORS = { mainsail: '#FFFFFF', jib: '#FF7033', wake: '#7CC7FA' };
const MONOCHROME = { mainsail: '#FFFFFF', jib: '#FFFFFF', wake: '#FFFFFF' };

const ICONS = [
  { name: 'icon', pixelWidth: 1024, scale: 1, background: '#0B1F33', colors: COLORS },
  // Android masks an adaptive icon and the splash icon to the central two thirds.
  { name: 'foreground-icon', pixelWidth: 1024, scale: 0.68, background: 'none', colors: COLORS },
  // Android draws only the alpha channel of a notification icon.
  {
    name: 'notification-icon',
    pixelWidth: 96,
    scale: 1.25,
    background: 'none',
    colors: MONOCHROME,
  },
];

for (const { name, pixelWidth, scale, background, colors } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${background}"/>
    <g transform="scale(${scale})">
      <path d="M1-34V9H-24Q-16-15 1-34ZM-29 14L32 12L23 22H-24Z" fill="${colors.mainsail}"/>
      <path d="M5-28Q21-11 28 8L5 9Q9-8 5-28Z" fill="${colors.jib}"/>
      <path d="M-24 30H24" stroke="${colors.wake}" stroke-width="3.5" stroke-linecap="round" stroke-dasharray="0 7 0 7 34"/>
    </g>
  </svg>`;
  await writeFile(resolve(OUTPUT_DIRECTORY, `${name}.png`), await renderPng(svg, pixelWidth));
}
