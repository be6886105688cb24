// Draws the app's icons, a heat grid, into assets/.
import { mkdirSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { LOGO_CELL_OPACITIES } from '@/constants/logo';
import { createTheme } from '@/constants/theme';

const CANVAS_SIZE = 1024;
const MONOCHROME_COLOR = 'white';
const { colors } = createTheme('dark', 'en');

const BACKGROUND = `
  <radialGradient id="glow" cx="50%" cy="0%" r="90%">
    <stop offset="0" stop-color="${colors.glow}" stop-opacity="0.22"/>
    <stop offset="1" stop-color="${colors.glow}" stop-opacity="0"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="${colors.background}"/>
  <rect width="100%" height="100%" fill="url(#glow)"/>`;

/** `coverage` is the grid's share of the canvas width. */
function drawGrid(coverage: number, color = colors.heat4): string {
  const pitch = (CANVAS_SIZE * coverage) / LOGO_CELL_OPACITIES.length;
  const cellSize = pitch * 0.86;
  const origin = (CANVAS_SIZE * (1 - coverage) + pitch - cellSize) / 2;
  const cells = LOGO_CELL_OPACITIES.flatMap((opacities, row) =>
    opacities.map((opacity, column) => {
      const paint = `fill="${color}" opacity="${opacity}"`;
      const position = `x="${origin + column * pitch}" y="${origin + row * pitch}"`;
      return `<rect ${position} width="${cellSize}" height="${cellSize}" rx="${cellSize * 0.28}" ${paint}/>`;
    }),
  );
  return cells.join('');
}

function writeIcon(name: string, content: string, width = CANVAS_SIZE): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(`assets/${name}.png`, image.asPng());
}

mkdirSync('assets', { recursive: true });
writeIcon('icon', BACKGROUND + drawGrid(0.7));
writeIcon('adaptive-icon', drawGrid(0.44));
writeIcon('monochrome-icon', drawGrid(0.44, MONOCHROME_COLOR));
writeIcon('splash-icon', drawGrid(0.66));
writeIcon('notification-icon', drawGrid(0.9, MONOCHROME_COLOR), 96);
