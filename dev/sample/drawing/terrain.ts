import {
  applyAlpha,
  createPolygon,
  createVerticalGradient,
  fillEllipse,
  fillPolygon,
  HEIGHT,
  mixColors,
  WIDTH,
  type Point,
  type Scene,
} from './scene';

/** Midpoint displacement: subdivides a polyline until its segments are a few units long. */
export function roughenLine(scene: Scene, points: Point[], roughness: number): Point[] {
  function subdivideSegment(start: Point, end: Point): Point[] {
    const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
    if (Math.hypot(deltaX, deltaY) < 7) return [end];
    const shift = scene.getRandom(-roughness, roughness);
    const middle: Point = [
      start[0] + deltaX / 2 - deltaY * shift,
      start[1] + deltaY / 2 + deltaX * shift,
    ];
    return [...subdivideSegment(start, middle), ...subdivideSegment(middle, end)];
  }
  return points.flatMap((point, index) => subdivideSegment(points[index - 1] ?? point, point));
}

/** A smooth line across the scene that undulates around `baseY`. */
export function createHillLine({ getRandom }: Scene, baseY: number, amplitude: number): Point[] {
  const [phase, wavelength] = [getRandom(0, 6.3), getRandom(170, 290)];
  return Array.from({ length: WIDTH / 6 + 1 }, (_, index) => {
    const angle = (index * 6) / wavelength + phase;
    return [index * 6, baseY + amplitude * (Math.sin(angle) + 0.3 * Math.sin(2.3 * angle + phase))];
  });
}

export function closeBelow(line: Point[]): Point[] {
  return [...line, [WIDTH, HEIGHT], [0, HEIGHT]];
}

/** `nearness` runs from 0 at the horizon to 1 in the foreground. */
export function getLandColor({ palette }: Scene, nearness: number): string {
  return mixColors(palette.farLand, palette.nearLand, nearness);
}

/** Fills the land under `line`, which fades into haze `hazeDepth` units below its top. */
export function fillLand(scene: Scene, line: Point[], color: string, hazeDepth: number): void {
  const top = Math.min(...line.map(([, y]) => y));
  const colors = [color, color, mixColors(color, scene.palette.sky[2], 0.5)];
  fillPolygon(scene, closeBelow(line), createVerticalGradient(scene, top, top + hazeDepth, colors));
}

/** Runs `draw` clipped to the land under `line`. */
export function drawOnLand({ context }: Scene, line: Point[], draw: () => void): void {
  context.save();
  context.clip(createPolygon(closeBelow(line)));
  draw();
  context.restore();
}

export function drawMountains(scene: Scene, baseY: number, height: number, nearness: number): void {
  const { context, getRandom, palette } = scene;
  const peaks: { summit: Point; saddle: Point }[] = [];
  for (let x = getRandom(-200, -20); x < WIDTH + 200; x += getRandom(300, 420)) {
    const summitHeight = height * getRandom(0.8, 1.05) * (1 - Math.abs(x - WIDTH / 2) / 1700);
    const saddle: Point = [x + getRandom(150, 210), baseY - height * getRandom(0.3, 0.48)];
    peaks.push({ summit: [x, baseY - summitHeight], saddle });
  }
  const corners = peaks.flatMap(({ summit, saddle }) => [summit, saddle]);
  const ridge = roughenLine(scene, [...corners, [WIDTH + 450, baseY]], 0.13);
  fillPolygon(scene, closeBelow(ridge), getLandColor(scene, nearness));

  drawOnLand(scene, ridge, () => {
    const snowLine = Array.from({ length: 41 }, (_, index): Point => {
      return [index * 30, baseY - height * getRandom(0.42, 0.68)];
    });
    fillPolygon(scene, [...roughenLine(scene, snowLine, 0.25), [WIDTH, 0], [0, 0]], palette.light);
    for (const { summit, saddle } of peaks) {
      const bend: Point = [summit[0] + getRandom(-35, 25), (summit[1] + baseY) / 2];
      const shadowEdge = roughenLine(scene, [summit, bend, [saddle[0], baseY + 60], saddle], 0.17);
      const shadowColor = applyAlpha(mixColors(palette.sky[0], palette.nearLand, 0.5), 0.36);
      fillPolygon(scene, [...shadowEdge, [saddle[0], 0], [summit[0], 0]], shadowColor);
    }
    const hazeColors = [0, 0.12, 0.7].map((alpha) => applyAlpha(palette.sky[2], alpha));
    context.fillStyle = createVerticalGradient(scene, baseY - height, baseY, hazeColors);
    context.fillRect(0, 0, WIDTH, HEIGHT);
  });
}

/** Mirrors everything above `shoreY` into rippling water below it. */
export function drawWater(scene: Scene, shoreY: number, sunX: number, rippleSize: number): void {
  const { context, getRandom, palette } = scene;
  const { width, height } = context.canvas;
  const shoreRow = Math.round((shoreY / HEIGHT) * height);
  const image = context.getImageData(0, 0, width, shoreRow);
  for (let depth = 0; shoreRow + depth < height; depth++) {
    const displacement = Math.round(getRandom(-1, 1) * rippleSize * (0.2 + depth / 150));
    const sourceRow = Math.min(shoreRow - 1, Math.max(0, shoreRow - depth + displacement));
    context.putImageData(image, 0, shoreRow + depth - sourceRow, 0, sourceRow, width, 1);
  }
  const deepColor = mixColors(palette.sky[0], palette.nearLand, 0.45);
  const tintColors = [applyAlpha(palette.sky[0], 0.28), applyAlpha(deepColor, 0.7)];
  context.fillStyle = createVerticalGradient(scene, shoreY, HEIGHT, tintColors);
  context.fillRect(0, shoreY, WIDTH, HEIGHT);

  for (let index = 0; index < rippleSize * 14; index++) {
    const depth = getRandom(0, 1) ** 2;
    const spread = getRandom(-1, 1) * getRandom(0, 1) * (70 + depth * 260);
    const center: Point = [sunX + spread, shoreY + 3 + depth * (HEIGHT - shoreY)];
    const radii: Point = [getRandom(6, 22) * (1 + depth * 2), 0.6 + depth];
    fillEllipse(scene, center, radii, applyAlpha(palette.light, getRandom(0.15, 0.6)));
  }
}
