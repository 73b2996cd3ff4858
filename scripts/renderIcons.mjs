/** Renders the app icons in mobile/assets from logo.svg. Run it after changing the logo. */
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const ASSET_DIRECTORY = 'mobile/assets';
const LOGO_SIZE = 100;
// Android masks an adaptive icon to a circle as small as 66 of its 108 dp.
const ADAPTIVE_SCALE = 0.66;

const logo = readFileSync(`${ASSET_DIRECTORY}/logo.svg`, 'utf8');
// iOS rounds the corners itself and refuses transparency.
const squareLogo = logo.replace(/ rx="\d+"/, '');
const mark = logo.replace(/<rect[^>]*>/, '');
const whiteMark = mark.replaceAll(/#[0-9A-F]{6}/g, '#FFFFFF');

const ICONS = [
  { name: 'icon', svg: squareLogo, sizePx: 1024, scale: 1 },
  { name: 'adaptive-icon', svg: mark, sizePx: 1024, scale: ADAPTIVE_SCALE },
  { name: 'adaptive-icon-monochrome', svg: whiteMark, sizePx: 1024, scale: ADAPTIVE_SCALE },
  { name: 'splash-icon', svg: logo, sizePx: 1024, scale: 1 },
  { name: 'notification-icon', svg: whiteMark, sizePx: 96, scale: 1.25 },
];

function scaleAboutCentre(svg, scale) {
  const size = LOGO_SIZE / scale;
  const origin = (LOGO_SIZE - size) / 2;
  return svg.replace(/viewBox="[^"]*"/, `viewBox="${origin} ${origin} ${size} ${size}"`);
}

for (const { name, svg, sizePx, scale } of ICONS) {
  const renderer = new Resvg(scaleAboutCentre(svg, scale), {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  });
  writeFileSync(`${ASSET_DIRECTORY}/${name}.png`, renderer.render().asPng());
}
