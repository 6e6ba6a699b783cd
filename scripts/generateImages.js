// Draws the app icons, the splash image and the server's score card pictures from the geometry.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { createHypercube, DIMENSIONS } from '../mobile/hypercube/geometry.js';
import { buildPaths, VIEW_BOX_SIZE } from '../mobile/hypercube/paths.js';
import { createShowcasePose } from '../mobile/hypercube/poses.js';
import { projectVertices } from '../mobile/hypercube/projection.js';
import { getDepthStrokes, getStrokeScale } from '../mobile/hypercube/strokes.js';
import { colors } from '../mobile/utils/theme.js';

/** `displaySize` is the size in points that the strokes are weighted for. */
function drawHypercube(dimension, displaySize) {
  const hypercube = createHypercube(dimension, createShowcasePose(dimension));
  const paths = buildPaths(hypercube, projectVertices(hypercube), 'edgesVertices');
  const levels = getDepthStrokes(getStrokeScale(dimension, displaySize)).map(
    ({ edgeOpacity, edgeWidth, dotOpacity, dotDiameter }, level) => `
      <path d="${paths.edgePaths[level]}" stroke-opacity="${edgeOpacity}" stroke-width="${edgeWidth}"/>
      <path d="${paths.vertexPaths[level]}" stroke-opacity="${dotOpacity}" stroke-width="${dotDiameter}"/>`,
  );
  return `<g fill="none" stroke="${colors.sandbox}" stroke-linecap="round">${levels.join('')}</g>`;
}

function createSvg(viewBox, drawing) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${drawing}</svg>`;
}

/** Centers the cube in a square PNG, where it takes `coverage` of the side. */
async function writeImage({ path, size, coverage, displaySize, dimension = 4, background }) {
  const drawing = drawHypercube(dimension, displaySize);
  const canvas = createSvg(`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`, drawing);
  const { x, y, width, height } = new Resvg(canvas).getBBox();
  const side = Math.max(width, height) / coverage;
  const viewBox = `${x + (width - side) / 2} ${y + (height - side) / 2} ${side} ${side}`;
  const options = { background, fitTo: { mode: 'width', value: size } };
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, new Resvg(createSvg(viewBox, drawing), options).render().asPng());
}

const IMAGES = [
  {
    path: 'mobile/assets/icon.png',
    size: 1024,
    coverage: 0.68,
    displaySize: 64,
    background: colors.background,
  },
  // Android masks an adaptive icon and a splash image to a circle of two thirds of the side.
  { path: 'mobile/assets/adaptive-icon.png', size: 1024, coverage: 0.46, displaySize: 64 },
  { path: 'mobile/assets/splash-icon.png', size: 1024, coverage: 0.66, displaySize: 200 },
  ...DIMENSIONS.map((dimension) => ({
    path: `server/scores/assets/cube-${dimension}.png`,
    size: 560,
    coverage: 0.84,
    displaySize: 360,
    dimension,
  })),
];

await Promise.all(IMAGES.map(writeImage));
