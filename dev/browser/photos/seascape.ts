import { randomLcg } from 'd3-random';
import { range } from 'es-toolkit';
import type { DrawingContext } from './render-jpeg';

/** Drawing units, which are scaled to the canvas. */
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
  context: DrawingContext;
  palette: (typeof PALETTES)[number];
  getRandom: (min: number, max: number) => number;
  horizonY: number;
  sunX: number;
}

function fillBand(context: DrawingContext, top: number, bottom: number, colors: readonly string[]) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, top, WIDTH, bottom - top);
}

function fillEllipse(
  context: DrawingContext,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
) {
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function drawSky({ context, palette, getRandom, horizonY, sunX }: Scene) {
  fillBand(context, 0, horizonY + 1, palette.sky);
  const sunY = horizonY - getRandom(35, 100);
  const glow = context.createRadialGradient(sunX, sunY, 11, sunX, sunY, 120);
  glow.addColorStop(0, palette.sun);
  glow.addColorStop(0.03, `${palette.sun}88`);
  glow.addColorStop(1, `${palette.sun}00`);
  context.fillStyle = glow;
  context.fillRect(0, 0, WIDTH, horizonY);
}

function drawClouds({ context, palette, getRandom, horizonY }: Scene) {
  context.fillStyle = `${palette.sun}1c`;
  for (const x of range(0, WIDTH, 90)) {
    const y = getRandom(15, horizonY - 40);
    for (const offsetX of range(0, 70, 5)) {
      fillEllipse(context, x + offsetX, y + getRandom(-6, 6), getRandom(15, 40), getRandom(2, 6));
    }
  }
}

function drawHeadlands({ context, palette, getRandom, horizonY, sunX }: Scene) {
  const [edgeX, direction] = sunX > WIDTH / 2 ? [0, 1] : [WIDTH, -1];
  context.fillStyle = `${palette.land}88`;
  for (const length of [240, 170, 110]) {
    const height = getRandom(22, 55);
    context.beginPath();
    context.moveTo(edgeX, horizonY + 1);
    for (const distance of range(0, length + 1, 10)) {
      const elevation = height * Math.cos(((distance / length) * Math.PI) / 2) * getRandom(0.88, 1);
      context.lineTo(edgeX + direction * distance, horizonY + 1 - elevation);
    }
    context.fill();
  }
}

function drawSea({ context, palette, getRandom, horizonY, sunX }: Scene) {
  fillBand(context, horizonY, HEIGHT, palette.sea);
  for (const y of range(horizonY + 1, HEIGHT)) {
    const scale = 0.2 + (y - horizonY) / (HEIGHT - horizonY);
    context.fillStyle = `${palette.land}30`;
    fillEllipse(context, getRandom(0, WIDTH), y, getRandom(20, 60) * scale, 1.4 * scale);
    context.fillStyle = `${palette.sun}28`;
    fillEllipse(context, getRandom(0, WIDTH), y, getRandom(10, 35) * scale, 0.7 * scale);
    context.fillStyle = `${palette.sun}80`;
    fillEllipse(context, sunX + getRandom(-45, 45) * scale, y, getRandom(3, 16) * scale, scale / 2);
  }
}

function drawYacht({ context, palette, getRandom, horizonY }: Scene) {
  const scale = getRandom(0.7, 1.5);
  context.translate(getRandom(90, WIDTH - 90), horizonY + 38 * scale);
  context.scale(getRandom(0, 1) < 0.5 ? scale : -scale, scale);
  context.fillStyle = `${palette.land}50`;
  fillEllipse(context, 0, 3, 32, 3);
  context.rotate(getRandom(-0.06, 0.02));
  context.fillStyle = palette.sun;
  context.fill(
    new Path2D('M1 -78 Q-18 -48 -25 -13 L1 -12 Z M3 -72 Q25 -42 28 -10 L5 -12 Q9 -40 3 -72'),
  );
  context.fillStyle = '#16263a';
  context.fill(new Path2D('M-28 -7 L31 -9 Q25 2 16 2 L-24 2 Z'));
  context.fillRect(1.4, -80, 1, 73);
}

/** Fills a 4:3 canvas. The same non-negative integer `seed` draws the same picture at any size. */
export function drawSeascape(context: DrawingContext, seed: number): void {
  // Consecutive seeds would start the generator with nearly equal values.
  const getFraction = randomLcg(Math.abs(Math.sin(seed)));
  const getRandom = (min: number, max: number) => min + getFraction() * (max - min);
  const scene: Scene = {
    context,
    palette: PALETTES[seed % PALETTES.length] ?? PALETTES[0],
    getRandom,
    horizonY: Math.round(getRandom(150, 195)),
    sunX: getRandom(50, WIDTH - 50),
  };
  for (const drawLayer of [drawSky, drawClouds, drawHeadlands, drawSea, drawYacht]) {
    context.save();
    context.scale(context.canvas.width / WIDTH, context.canvas.height / HEIGHT);
    drawLayer(scene);
    context.restore();
  }
}
