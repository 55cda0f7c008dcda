import {
  buildBackgroundPath,
  buildShapePath,
  generateSquares,
  getBackgroundIndex,
  LOGO_SQUARES,
  SQUARE_UNITS,
  type Square,
} from '../../src/components/artworkGeometry';
import {darkColors} from '../../src/theme/colors';
import {palettes, type Palette} from '../../src/theme/palettes';

const LOGO_UNITS = 2 * SQUARE_UNITS;
const logoPalette = palettes.miscellaneous;

function drawSquares(squares: Square[], palette: Palette): string {
  const backgrounds = squares.map(
    square =>
      `<path d="${buildBackgroundPath(square)}" fill="${palette[getBackgroundIndex(square)]}"/>`,
  );
  const shapes = squares.map(
    square => `<path d="${buildShapePath(square)}" fill="${palette[square.colorIndex]}"/>`,
  );
  return `<g shape-rendering="crispEdges">${backgrounds.join('')}</g>${shapes.join('')}`;
}

const squareLogo = drawSquares(LOGO_SQUARES, logoPalette);
const roundedLogo = `<g style="clip-path: inset(0 round 25%)">${squareLogo}</g>`;

/** Centers `logo` in a square image, where it takes the fraction `logoScale` of each side. */
function drawIcon(logo: string, logoScale = 1, style = ''): string {
  const side = LOGO_UNITS / logoScale;
  const origin = (LOGO_UNITS - side) / 2;
  return `<svg viewBox="${origin} ${origin} ${side} ${side}" style="${style}">${logo}</svg>`;
}

/** For a system that rounds the corners itself. */
export function drawSquareIcon(): string {
  return drawIcon(squareLogo);
}

export function drawRoundedIcon(logoScale = 1): string {
  return drawIcon(roundedLogo, logoScale);
}

/** For a launcher that crops the icon to a shape of its own. */
export function drawMaskableIcon(logoScale: number, borderRadius = '0'): string {
  const style = `background: ${logoPalette[3]}; border-radius: ${borderRadius}`;
  return drawIcon(roundedLogo, logoScale, style);
}

/** Android tints this icon and uses only its alpha channel. */
export function drawMonochromeIcon(logoScale: number): string {
  const path = LOGO_SQUARES.map(buildShapePath).join('');
  return drawIcon(`<path d="${path}" fill="white"/>`, logoScale);
}

/** A cover of 6 × 4 squares, cropped to the image, behind the logo and the name. */
export function drawLinkPreview(seed: string, palette: Palette): string {
  return `<svg viewBox="0 0 600 400" preserveAspectRatio="xMidYMid slice">
    ${drawSquares(generateSquares(seed, 6, 4), palette)}
    <rect x="170" y="150" width="260" height="100" rx="32" fill="${darkColors.background}"/>
    <g transform="translate(190 170) scale(0.3)">${roundedLogo}</g>
    <text x="268" y="217" font-size="48" letter-spacing="-1.2" fill="${darkColors.text}">Korak</text>
  </svg>`;
}
