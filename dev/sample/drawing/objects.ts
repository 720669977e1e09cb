import {
  applyAlpha,
  fillEllipse,
  fillGlow,
  fillPolygon,
  fillSvgPath,
  mixColors,
  type Point,
  type Scene,
} from './scene';

export function drawPine(scene: Scene, [x, y]: Point, height: number, color: string): void {
  const tierCount = Math.min(16, Math.ceil(height / 9));
  const createSide = (direction: number) =>
    Array.from({ length: tierCount }, (_, index): Point[] => {
      const share = (index + 1) / tierCount;
      const reach = direction * height * 0.2 * share * scene.getRandom(0.75, 1.15);
      const tierY = y - height * (1 - share * 0.92);
      return [
        [x + reach, tierY],
        [x + reach * 0.4, tierY - height * 0.012],
      ];
    }).flat();
  const outline: Point[] = [[x, y - height], ...createSide(1), [x, y + height * 0.2]];
  fillPolygon(scene, [...outline, ...createSide(-1).reverse()], color);
}

export function drawOak(scene: Scene, [x, y]: Point, height: number, color: string): void {
  const { getRandom, palette } = scene;
  const shadeColor = mixColors(color, '#000', 0.3);
  fillSvgPath(scene, 'M-5 6L-2 -50H2L5 6', [x, y], height / 100, shadeColor);
  for (let index = 0; index < 110; index++) {
    const [angle, distance] = [getRandom(0, 6.3), Math.sqrt(getRandom(0, 1))];
    const [offsetX, offsetY] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
    const radius = height * getRandom(0.05, 0.1);
    const center: Point = [x + offsetX * height * 0.42, y + (offsetY * 0.3 - 0.6) * height];
    const leafColor = mixColors(shadeColor, palette.farLand, (1 - offsetY) * getRandom(0.1, 0.25));
    fillEllipse(scene, center, [radius, radius], leafColor);
  }
}

/** Each part is SVG path data with its colour. */
function drawParts(scene: Scene, position: Point, scale: number, parts: [string, string][]): void {
  for (const [data, color] of parts) fillSvgPath(scene, data, position, scale, color);
}

export function drawSailboat(scene: Scene, position: Point, scale: number): void {
  const { light, nearLand } = scene.palette;
  drawParts(scene, position, scale, [
    ['M-30 12H30L2 70Z', applyAlpha(light, 0.13)],
    ['M0 -6V-96Q26 -50 36 -6Z', light],
    ['M-4 -6V-82Q-22 -44 -36 -6Z', mixColors(light, nearLand, 0.2)],
    ['M-42 -2H42Q36 10 26 10H-28Z', nearLand],
  ]);
}

export function drawLighthouse(scene: Scene, position: Point): void {
  const { light, nearLand } = scene.palette;
  fillGlow(scene, [position[0], position[1] - 162], [190, 46], '#fff1b8', 0.8);
  drawParts(scene, position, 1.2, [
    ['M-21 20L-12 -124H12L21 20Z', light],
    ['M-18.6 -18L-17 -44H17L18.6 -18ZM-15.4 -70L-13.8 -96H13.8L15.4 -70Z', '#c8372d'],
    ['M7 20L4 -124H12L21 20Z', applyAlpha(nearLand, 0.25)],
    ['M-9 -126V-144H9V-126Z', '#fff1b8'],
    ['M-18 -122V-128H18V-122ZM-14 -143L0 -158L14 -143Z', nearLand],
  ]);
}

export function drawBalloon(scene: Scene, position: Point, scale: number, color: string): void {
  drawParts(scene, position, scale, [
    ['M-9 56C-70 0 -56 -56 0 -56S70 0 9 56Z', color],
    ['M-5 56C-42 0 -34 -56 0 -56S42 0 5 56Z', scene.palette.light],
    ['M-2 56C-16 0 -13 -56 0 -56S16 0 2 56Z', color],
    ['M4 56C52 0 44 -50 0 -56C56 -56 70 0 9 56Z', applyAlpha(scene.palette.nearLand, 0.22)],
    ['M-9 56L-6 67V76H6V67L9 56H8L5 67H-5L-8 56Z', scene.palette.nearLand],
  ]);
}

export function drawTent(scene: Scene, position: Point): void {
  fillGlow(scene, position, [240, 100], '#ff9d3c', 0.6);
  drawParts(scene, position, 1.3, [
    ['M-62 0L-20 -58L34 -52L72 0Z', '#e8742a'],
    ['M-62 0L-20 -58L16 2Z', '#ffb84d'],
    ['M-36 1L-20 -40L-6 2Z', '#fff1b8'],
  ]);
}

export function drawBuilding(scene: Scene, [x, y]: Point, [width, height]: Point, color: string) {
  const { context, getRandom } = scene;
  context.fillStyle = color;
  context.fillRect(x, y - height, width, height);
  context.fillRect(x + width * 0.25, y - height * 1.05, width * 0.5, height);
  if (height > 220) context.fillRect(x + width / 2 - 1, y - height * 1.2, 2, height);
  for (let windowY = y - height + 10; windowY < y - 8; windowY += 12) {
    for (let windowX = x + 6; windowX < x + width - 8; windowX += 9) {
      context.fillStyle = `rgb(255 214 140 / ${(getRandom(0, 1) ** 4).toFixed(2)})`;
      context.fillRect(windowX, windowY, 4, 6);
    }
  }
}
