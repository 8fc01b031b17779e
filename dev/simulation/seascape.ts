import { randomLcg } from 'd3-random';
import { range } from 'es-toolkit';

const WIDTH = 400;
const HEIGHT = 300;

const PALETTES = [
  { sky: ['#2f7fd0', '#cfe9f7'], sea: ['#3a93b8', '#0b3f63'], sun: '#fffbe8', land: '#2f5d50' },
  { sky: ['#3b3a78', '#ffb067'], sea: ['#b9707a', '#1c2450'], sun: '#ffe3a1', land: '#35264a' },
  { sky: ['#2aa5dc', '#e6f8f6'], sea: ['#1b9bb8', '#4fd6c4'], sun: '#ffffff', land: '#1f6b4d' },
  { sky: ['#8aa4d1', '#fbd9cb'], sea: ['#a9b4cf', '#37567f'], sun: '#fff4e0', land: '#535d85' },
  { sky: ['#5f7686', '#e2e4d8'], sea: ['#6f9393', '#1f3f48'], sun: '#fbf6df', land: '#33474a' },
] as const;

interface Scene {
  palette: (typeof PALETTES)[number];
  getRandom: (min: number, max: number) => number;
  horizonY: number;
  sunX: number;
}

function drawBand(id: string, top: number, bottom: number, colors: readonly string[]): string {
  const stops = colors.map((color, index) => `<stop offset="${index}" stop-color="${color}"/>`);
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect y="${top}" width="${WIDTH}" height="${bottom - top}" fill="url(#${id})"/>`;
}

function drawEllipse(fill: string, x: number, y: number, radiusX: number, radiusY: number): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

function drawSky({ palette: { sky, sun }, getRandom, horizonY, sunX }: Scene): string {
  const sunY = horizonY - getRandom(35, 100);
  return `${drawBand('sky', 0, horizonY + 1, sky)}
    <radialGradient id="glow">
      <stop offset="0.09" stop-color="${sun}"/>
      <stop offset="0.12" stop-color="${sun}" stop-opacity="0.53"/>
      <stop offset="1" stop-color="${sun}" stop-opacity="0"/>
    </radialGradient>
    ${drawEllipse('url(#glow)', sunX, sunY, 120, 120)}`;
}

function drawClouds({ palette, getRandom, horizonY }: Scene): string[] {
  const fill = `${palette.sun}1c`;
  return range(0, WIDTH, 90).flatMap((x) => {
    const y = getRandom(15, horizonY - 40);
    return range(0, 70, 5).map((offsetX) =>
      drawEllipse(fill, x + offsetX, y + getRandom(-6, 6), getRandom(15, 40), getRandom(2, 6)),
    );
  });
}

function drawHeadlands({ palette, getRandom, horizonY, sunX }: Scene): string[] {
  const [edgeX, direction] = sunX > WIDTH / 2 ? [0, 1] : [WIDTH, -1];
  const baseY = horizonY + 1;
  return [240, 170, 110].map((length) => {
    const height = getRandom(22, 55);
    const points = range(0, length + 1, 10).map((distance) => {
      const elevation = height * Math.cos(((distance / length) * Math.PI) / 2) * getRandom(0.88, 1);
      return `${edgeX + direction * distance},${baseY - elevation}`;
    });
    return `<polygon points="${edgeX},${baseY} ${points.join(' ')}" fill="${palette.land}88"/>`;
  });
}

function drawSea({ palette: { sea, sun, land }, getRandom, horizonY, sunX }: Scene): string[] {
  const waves = range(horizonY + 1, HEIGHT).flatMap((y) => {
    const scale = 0.2 + (y - horizonY) / (HEIGHT - horizonY);
    const reflectionX = sunX + getRandom(-45, 45) * scale;
    return [
      drawEllipse(`${land}30`, getRandom(0, WIDTH), y, getRandom(20, 60) * scale, 1.4 * scale),
      drawEllipse(`${sun}28`, getRandom(0, WIDTH), y, getRandom(10, 35) * scale, 0.7 * scale),
      drawEllipse(`${sun}80`, reflectionX, y, getRandom(3, 16) * scale, scale / 2),
    ];
  });
  return [drawBand('sea', horizonY, HEIGHT, sea), ...waves];
}

function drawYacht({ palette, getRandom, horizonY }: Scene): string {
  const scale = getRandom(0.7, 1.5);
  const x = getRandom(90, WIDTH - 90);
  const scaleX = getRandom(0, 1) < 0.5 ? scale : -scale;
  return `<g transform="translate(${x} ${horizonY + 38 * scale}) scale(${scaleX} ${scale})">
    ${drawEllipse(`${palette.land}50`, 0, 3, 32, 3)}
    <g transform="rotate(${getRandom(-3.5, 1)})">
      <path d="M1-78Q-18-48-25-13L1-12ZM3-72Q25-42 28-10L5-12Q9-40 3-72" fill="${palette.sun}"/>
      <path d="M-28-7L31-9Q25 2 16 2L-24 2ZM1.4-80h1v73h-1Z" fill="#16263a"/>
    </g>
  </g>`;
}

/** Returns a 4:3 SVG document. The same non-negative integer `seed` gives the same picture. */
export function drawSeascape(seed: number): string {
  // Consecutive seeds would start the generator with nearly equal values.
  const getFraction = randomLcg(Math.abs(Math.sin(seed)));
  const getRandom = (min: number, max: number) => min + getFraction() * (max - min);
  const scene: Scene = {
    palette: PALETTES[seed % PALETTES.length] ?? PALETTES[0],
    getRandom,
    horizonY: Math.round(getRandom(150, 195)),
    sunX: getRandom(50, WIDTH - 50),
  };
  const layers = [drawSky, drawClouds, drawHeadlands, drawSea, drawYacht];
  const content = layers.flatMap((drawLayer) => drawLayer(scene)).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">${content}</svg>`;
}
