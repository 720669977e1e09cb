import { createDrawingContext } from '../../media/canvas';
import { drawLandscape } from './landscapes';
import { HEIGHT, WIDTH } from './scene';

/** A trail sign in front of a forest. */
export function drawSign(lines: string[]): HTMLCanvasElement {
  const background = drawLandscape({ subject: 'forest', palette: 'mist', seed: 77 });
  const context = createDrawingContext(WIDTH, HEIGHT);
  context.drawImage(background, 0, 0, WIDTH, HEIGHT);
  const boards = [
    ['#4a3423', 570, 400, 60, 520],
    ['#5d422c', 210, 190, 780, 400],
    ['#fbf5e4', 228, 208, 744, 364],
  ] as const;
  for (const [color, x, y, width, height] of boards) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, 16);
    context.fill();
  }
  Object.assign(context, { fillStyle: '#1d2b24', textAlign: 'center' });
  lines.forEach((line, index) => {
    context.font = index === 0 ? 'bold 68px sans-serif' : '50px sans-serif';
    context.fillText(line, 600, 320 + index * 95);
  });
  return context.canvas;
}

/** An A4 page at 120 dpi, slightly skewed as a scanner leaves it. */
export function drawScannedPage(lines: string[]): HTMLCanvasElement {
  const context = createDrawingContext(992, 1403);
  context.fillStyle = '#f7f5ee';
  context.fillRect(0, 0, 992, 1403);
  context.rotate(0.005);
  context.fillStyle = '#24242a';
  context.fillRect(110, 205, 770, 3);
  lines.forEach((line, index) => {
    context.font = index === 0 ? 'bold 50px serif' : '30px serif';
    context.fillText(line, 110, index === 0 ? 175 : 220 + index * 60);
  });
  return context.canvas;
}
