import {
  applyAlpha,
  createVerticalGradient,
  fillEllipse,
  fillGlow,
  fillSvgPath,
  HEIGHT,
  mixColors,
  WIDTH,
  type Point,
  type Scene,
} from './scene';

const BIRD_PATH = 'M-12 -3Q-5 -8 0 0Q5 -9 12 -5Q5 -5 0 3Q-5 -4 -12 -3';

function drawStars(scene: Scene, horizonY: number): void {
  const { getRandom } = scene;
  for (let index = 0; index < 450; index++) {
    const y = getRandom(0, horizonY);
    const radius = 0.5 + getRandom(0, 1.15) ** 4;
    const color = applyAlpha('#fff', getRandom(0.4, 1) * (1 - y / horizonY));
    fillEllipse(scene, [getRandom(0, WIDTH), y], [radius, radius], color);
  }
}

function drawCloud(scene: Scene, [x, y]: Point): void {
  const { getRandom, palette } = scene;
  const width = getRandom(110, 240);
  for (let index = 0; index < 14; index++) {
    const offsetY = getRandom(-1, 1);
    const center: Point = [x + getRandom(-width, width), y + offsetY * width * 0.11];
    const radii: Point = [width * getRandom(0.3, 0.75), width * getRandom(0.05, 0.13)];
    fillGlow(scene, center, radii, offsetY > 0 ? palette.sky[2] : palette.light, 0.5);
  }
}

function drawBirds(scene: Scene, [x, y]: Point): void {
  const { getRandom, palette } = scene;
  for (let index = 0; index < 6; index++) {
    const position: Point = [x + getRandom(-110, 110), y + getRandom(-45, 45)];
    fillSvgPath(scene, BIRD_PATH, position, getRandom(0.6, 1.2), applyAlpha(palette.nearLand, 0.7));
  }
}

/** Returns the position of the sun or moon. */
export function drawSky(scene: Scene, horizonY: number, sunY: number): Point {
  const { context, getRandom, palette } = scene;
  context.fillStyle = createVerticalGradient(scene, 0, horizonY, palette.sky);
  context.fillRect(0, 0, WIDTH, HEIGHT);

  const sun: Point = [getRandom(300, 900), palette.isNight ? getRandom(90, 170) : sunY];
  const radius = palette.isNight ? 22 : getRandom(34, 56);
  fillGlow(scene, sun, [radius * 10, radius * 7], palette.sky[2], 0.6);
  fillGlow(scene, sun, [radius * 4, radius * 4], palette.light, 0.85);
  fillEllipse(scene, sun, [radius, radius], mixColors(palette.light, '#fff', 0.6));

  if (palette.isNight) {
    drawStars(scene, horizonY);
    return sun;
  }
  for (let index = 0; index < 4; index++) {
    drawCloud(scene, [getRandom(0, WIDTH), horizonY * getRandom(0.12, 0.62)]);
  }
  if (getRandom(0, 1) < 0.5) drawBirds(scene, [WIDTH - sun[0], horizonY * 0.35]);
  return sun;
}

export function drawAurora(scene: Scene): void {
  const { context, getRandom } = scene;
  const colors = ['#9b5cff00', '#8a6cff22', '#2fe6b055', '#6dffb0bb', '#6dffb000'];
  for (const baseY of [330, 440]) {
    const phase = getRandom(0, 6);
    for (let x = 0; x < WIDTH; x += 3) {
      const bottom = baseY + 80 * Math.sin(x / 210 + phase) + 22 * Math.sin(x / 67 + phase);
      const height = 260 + 50 * Math.sin(x / 31) * Math.sin(x / 83) + getRandom(0, 24);
      context.globalAlpha = 0.6 + 0.4 * Math.sin(x / 160 + phase * 2);
      context.fillStyle = createVerticalGradient(scene, bottom - height, bottom, colors);
      context.fillRect(x, bottom - height, 3, height);
    }
  }
  context.globalAlpha = 1;
}
