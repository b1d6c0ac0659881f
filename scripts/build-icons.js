/** Renders the logo to the icon and splash images in assets/. Usage: npm run build:icons */
import { Resvg } from '@resvg/resvg-js';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { drawLogo } from '../src/services/drawings/drawLogo';
import { writeProjectFile } from './projectFiles';

const SIZE_PX = 1024;
/** An Android launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_MARGIN = (108 - 72) / 2 / 72;

/** @param {number} marginRatio Transparent margin on each side, relative to the logo's width. */
function writeIcon(fileName, shapes, marginRatio = 0) {
  const margin = SIZE_PX * marginRatio;
  const viewBox = [-margin, -margin, SIZE_PX + 2 * margin, SIZE_PX + 2 * margin].join(' ');
  const elements = shapes.map(({ type, ...attributes }) => createElement(type, attributes));
  const svg = renderToStaticMarkup(
    createElement('svg', { xmlns: 'http://www.w3.org/2000/svg', viewBox }, ...elements),
  );
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: SIZE_PX } }).render();
  writeProjectFile(`assets/${fileName}`, image.asPng());
}

const [background, ...markShapes] = drawLogo({ width: SIZE_PX }).shapes;
const monochromeShapes = markShapes.map((shape) => ({ ...shape, fill: '#000000' }));

// The operating system rounds the app icon's corners.
writeIcon('icon.png', [{ ...background, rx: 0 }, ...markShapes]);
writeIcon('adaptive-icon.png', markShapes, ADAPTIVE_ICON_MARGIN);
writeIcon('monochrome-icon.png', monochromeShapes, ADAPTIVE_ICON_MARGIN);
writeIcon('splash-icon.png', [background, ...markShapes]);
