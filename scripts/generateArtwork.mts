// Renders the app icons, launch images and link previews from the app's own logo and palettes.
import {chromium} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {runnerImport} from 'vite';

// Node cannot resolve the extensionless imports of src/.
const {
  module: {images},
} = await runnerImport<typeof import('./artwork/images.ts')>('./scripts/artwork/images.ts');

const font = readFileSync('assets/fonts/PlusJakartaSans-ExtraBold.ttf', 'base64');
const stylesheet = `
  @font-face { font-family: Title; src: url(data:font/ttf;base64,${font}); }
  body { margin: 0; font-family: Title; }
  svg { display: block; width: 100vw; height: 100vh; }
`;

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
  args: ['--disable-lcd-text'],
});
const page = await browser.newPage();
for (const {path, svg, width, height = width, isOpaque} of images) {
  await page.setViewportSize({width, height});
  await page.setContent(`<style>${stylesheet}</style>${svg}`);
  await page.screenshot({path, omitBackground: !isOpaque});
}
await browser.close();
