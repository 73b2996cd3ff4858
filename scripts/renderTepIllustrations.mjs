/**
 * Renders the SVG files named as arguments, or all in artwork/tep, to WebP in mobile/assets/tep.
 * The app ships bitmaps because the drawings use SVG filters, which Android's decoder ignores.
 */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { Resvg } from '@resvg/resvg-js';

const SOURCE_DIRECTORY = 'artwork/tep';
const OUTPUT_DIRECTORY = 'mobile/assets/tep';
const WIDTH_PX = 1080;
// resvg writes only PNG, so the server's Pillow does the encoding.
const ENCODE_WEBP = `
import sys
from PIL import Image
Image.open(sys.stdin.buffer).convert("RGB").save(sys.argv[1], quality=84)
`;

const requestedFileNames = process.argv.slice(2).map((path) => basename(path));
const fileNames =
  requestedFileNames.length > 0 ? requestedFileNames : readdirSync(SOURCE_DIRECTORY);

for (const fileName of fileNames) {
  const renderer = new Resvg(readFileSync(`${SOURCE_DIRECTORY}/${fileName}`), {
    fitTo: { mode: 'width', value: WIDTH_PX },
    font: { loadSystemFonts: false },
  });
  const outputPath = `${OUTPUT_DIRECTORY}/${basename(fileName, '.svg')}.webp`;
  execFileSync('server/.venv/bin/python', ['-c', ENCODE_WEBP, outputPath], {
    input: renderer.render().asPng(),
  });
}
