import { createDrawingContext } from '../../media/canvas';
import {
  drawBalloon,
  drawBuilding,
  drawLighthouse,
  drawOak,
  drawPine,
  drawSailboat,
  drawTent,
} from './objects';
import { PALETTES } from './palettes';
import {
  applyAlpha,
  createRandom,
  createVerticalGradient,
  fillEllipse,
  fillPolygon,
  HEIGHT,
  mixColors,
  WIDTH,
  type Point,
  type Scene,
} from './scene';
import { drawAurora, drawSky } from './sky';
import {
  closeBelow,
  createHillLine,
  drawMountains,
  drawOnLand,
  drawWater,
  fillLand,
  getLandColor,
  roughenLine,
} from './terrain';

const PIXELS_PER_UNIT = 0.75;

function drawWoodedHill(scene: Scene, line: Point[], nearness: number, treeHeight: number): void {
  const color = getLandColor(scene, nearness);
  for (const [x, y] of line) {
    if (scene.getRandom(0, treeHeight) > 34) continue;
    drawPine(scene, [x, y + treeHeight * 0.12], treeHeight * scene.getRandom(0.6, 1.2), color);
  }
  fillLand(scene, line, color, 170 + nearness ** 4 * 600);
}

function drawLakeShore(scene: Scene, sunX: number): void {
  drawMountains(scene, 560, scene.getRandom(300, 380), 0.2);
  drawWoodedHill(scene, createHillLine(scene, 535, 16), 0.55, 24);
  drawWoodedHill(scene, createHillLine(scene, 566, 14), 0.85, 44);
  drawWater(scene, 570, sunX, 3);
}

function drawLake(scene: Scene): void {
  const [sunX] = drawSky(scene, 520, 250);
  drawLakeShore(scene, sunX);
  const edgeX = sunX > WIDTH / 2 ? 0 : WIDTH;
  for (let index = 0; index < 6; index++) {
    const height = (560 - index * 75) * scene.getRandom(0.85, 1.1);
    drawPine(scene, [Math.abs(edgeX - 30 - index * 58), 950], height, scene.palette.nearLand);
  }
}

function drawNorthernLights(scene: Scene): void {
  const [moonX] = drawSky(scene, 560, 0);
  drawAurora(scene);
  drawMountains(scene, 620, 220, 0.3);
  drawWoodedHill(scene, createHillLine(scene, 618, 12), 1, 40);
  drawWater(scene, 625, moonX, 4);
}

function drawPeaks(scene: Scene): void {
  drawSky(scene, 600, 220);
  drawMountains(scene, 700, 520, 0.25);
  drawWoodedHill(scene, createHillLine(scene, 690, 36), 0.5, 36);
  drawWoodedHill(scene, createHillLine(scene, 770, 40), 0.75, 64);
  drawWoodedHill(scene, createHillLine(scene, 850, 12), 1, 130);
  if (scene.palette.isNight) drawTent(scene, [scene.getRandom(420, 780), 868]);
}

function drawForest(scene: Scene): void {
  drawSky(scene, 400, 260);
  for (let layer = 0; layer <= 5; layer++) {
    const line = createHillLine(scene, 370 + layer * 100, 42);
    drawWoodedHill(scene, line, layer / 5, 18 * 1.62 ** layer);
  }
}

function drawValley(scene: Scene): void {
  const { getRandom } = scene;
  drawSky(scene, 560, 450);
  for (let layer = 0; layer <= 4; layer++) {
    const corners = [-20, 220, 470, 730, 980, 1220].map((x): Point => [
      x,
      530 + layer * 78 + getRandom(-50, 50),
    ]);
    fillLand(scene, roughenLine(scene, corners, 0.1), getLandColor(scene, layer / 4), 220);
  }
  ['#1f9a9a', '#f0a020', '#5b5bd6', '#df3f3f'].forEach((color, index) => {
    const position: Point = [260 + ((index * 3) % 4) * 220, getRandom(180, 420)];
    drawBalloon(scene, position, 0.35 * 1.72 ** index, color);
  });
}

function drawSea(scene: Scene): void {
  const [sunX] = drawSky(scene, 540, 440);
  const islandX = WIDTH - sunX + (sunX > WIDTH / 2 ? -200 : 200);
  for (const [offset, nearness] of [
    [-120, 0.05],
    [110, 0.35],
  ] as const) {
    const x = islandX + offset;
    const corners: Point[] = [
      [x - 260, 550],
      [x, scene.getRandom(440, 490)],
      [x + 220, 550],
    ];
    fillPolygon(scene, roughenLine(scene, corners, 0.11), getLandColor(scene, nearness));
  }
  drawWater(scene, 540, sunX, 22);
}

function drawSailing(scene: Scene): void {
  drawSea(scene);
  drawSailboat(scene, [scene.getRandom(250, 480), 590], 0.6);
  drawSailboat(scene, [scene.getRandom(600, 860), 710], 2.2);
}

function drawCoast(scene: Scene): void {
  drawSea(scene);
  drawLighthouse(scene, [900, 480]);
  const cliffs: Point[][] = [
    [
      [600, 930],
      [690, 690],
      [780, 600],
      [820, 480],
      [900, 474],
      [990, 478],
      [1220, 440],
    ],
    [
      [330, 930],
      [640, 810],
      [860, 760],
      [980, 650],
      [1220, 610],
    ],
  ];
  cliffs.forEach((corners, index) => {
    const colors = [getLandColor(scene, 0.65 + index * 0.25), scene.palette.nearLand];
    const fill = createVerticalGradient(scene, 450, HEIGHT, colors);
    fillPolygon(scene, closeBelow(roughenLine(scene, corners, 0.13)), fill);
  });
}

function drawDunes(scene: Scene): void {
  const { palette } = scene;
  drawSky(scene, 460, 300);
  for (let layer = 0; layer <= 4; layer++) {
    const baseY = 450 + layer * 85;
    const line = createHillLine(scene, baseY, 24 + layer * 13);
    const colors = [mixColors(palette.farLand, palette.sky[2], 0.45), getLandColor(scene, 0.45)];
    fillPolygon(
      scene,
      closeBelow(line),
      createVerticalGradient(scene, baseY - 80, baseY + 200, colors),
    );
    const [crestX, crestY] = line.reduce((top, point) => (point[1] < top[1] ? point : top));
    const spine = Array.from({ length: 70 }, (_, step): Point => {
      return [crestX + 90 * Math.sin(step / 7) - step * 7, crestY + step * 6];
    });
    const shadow: Point[] = [...spine, [WIDTH, HEIGHT], [WIDTH, 0], [crestX, 0]];
    const shadowColor = applyAlpha(palette.nearLand, 0.22 + layer * 0.09);
    drawOnLand(scene, line, () => fillPolygon(scene, shadow, shadowColor));
  }
}

function drawFields(scene: Scene): void {
  const { getRandom, palette } = scene;
  drawSky(scene, 480, 330);
  for (let layer = 0; layer < 3; layer++) {
    const line = createHillLine(scene, 450 + layer * 50, 26);
    fillLand(scene, line, getLandColor(scene, layer * 0.16), 130);
  }
  const line = createHillLine(scene, 600, 12);
  const trunk = line[Math.round(getRandom(55, 145))] ?? [0, 0];
  drawOak(scene, trunk, getRandom(200, 260), palette.nearLand);
  fillLand(scene, line, getLandColor(scene, 0.85), 2000);
  drawOnLand(scene, line, () => {
    for (let depth = 0.04; depth < 1.05; depth *= 1.012) {
      for (let row = -14; row <= 14; row++) {
        const x = trunk[0] + (row + getRandom(-0.3, 0.3)) * (44 + depth * 260);
        const radius = 2 + depth * getRandom(6, 20);
        const color = getLandColor(scene, getRandom(0, 0.6));
        fillEllipse(scene, [x, 570 + depth * 330], [radius * 1.5, radius], color);
      }
    }
  });
}

function drawCity(scene: Scene): void {
  const { getRandom } = scene;
  const [sunX] = drawSky(scene, 600, 380);
  for (const nearness of [0.35, 0.9]) {
    for (let x = -20; x < WIDTH; x += getRandom(44, 76)) {
      const height = getRandom(120, 420 - nearness * 130) * (1 - Math.abs(x - WIDTH / 2) / 900);
      drawBuilding(scene, [x, 600], [getRandom(40, 72), height], getLandColor(scene, nearness));
    }
  }
  drawWater(scene, 600, sunX, 9);
}

const PAINTERS = {
  lake: drawLake,
  aurora: drawNorthernLights,
  peaks: drawPeaks,
  forest: drawForest,
  valley: drawValley,
  sailing: drawSailing,
  coast: drawCoast,
  dunes: drawDunes,
  fields: drawFields,
  city: drawCity,
};

export interface LandscapeSpec {
  subject: keyof typeof PAINTERS;
  palette: keyof typeof PALETTES;
  seed: number;
}

/** The same spec always gives the same picture. */
export function drawLandscape({ subject, palette, seed }: LandscapeSpec): HTMLCanvasElement {
  const context = createDrawingContext(WIDTH * PIXELS_PER_UNIT, HEIGHT * PIXELS_PER_UNIT);
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  PAINTERS[subject]({ context, palette: PALETTES[palette], getRandom: createRandom(seed) });
  return context.canvas;
}
