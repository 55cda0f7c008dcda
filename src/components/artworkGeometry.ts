import {createRandomPicker} from './seededRandom';

/** The side of one square in path coordinates. */
export const SQUARE_UNITS = 100;
export const MAX_ROW_COUNT = 4;

const SHAPES = ['quarterDisc', 'halfDiscs', 'dot', 'arcs', 'leaf'] as const;
const ARC_RADII = [
  [22, 38],
  [52, 68],
  [82, 98],
] as const;

export interface Square {
  column: number;
  row: number;
  shape: (typeof SHAPES)[number];
  /** The palette index of the shape's color. */
  colorIndex: number;
  /** Clockwise rotation in multiples of 90°. */
  quarterTurns: number;
}

export const LOGO_SQUARES: Square[] = [
  {column: 0, row: 0, shape: 'dot', colorIndex: 1, quarterTurns: 0},
  {column: 1, row: 0, shape: 'halfDiscs', colorIndex: 2, quarterTurns: 2},
  {column: 0, row: 1, shape: 'dot', colorIndex: 2, quarterTurns: 0},
  {column: 1, row: 1, shape: 'arcs', colorIndex: 1, quarterTurns: 0},
];

/** Returns the palette index of the checkerboard color under a square. */
export function getBackgroundIndex({column, row}: Pick<Square, 'column' | 'row'>): number {
  return (column + row) % 2;
}

/** A smaller grid is the top left corner of a larger one, so a thumbnail matches its cover. */
export function generateSquares(seed: string, columnCount: number, rowCount: number): Square[] {
  const pickItem = createRandomPicker(seed);
  const squares: Square[] = [];
  for (let column = 0; column < columnCount; column++) {
    for (let row = 0; row < MAX_ROW_COUNT; row++) {
      squares.push({
        column,
        row,
        shape: pickItem(SHAPES),
        colorIndex: pickItem([1 - getBackgroundIndex({column, row}), 2, 3]),
        quarterTurns: pickItem([0, 1, 2, 3]),
      });
    }
  }
  return squares.filter(square => square.row < rowCount);
}

/** Converts a point of the unrotated square to the path coordinates of the whole artwork. */
function formatPoint(square: Square, x: number, y: number): string {
  let point = {x, y};
  for (let turn = 0; turn < square.quarterTurns; turn++) {
    point = {x: SQUARE_UNITS - point.y, y: point.x};
  }
  return `${square.column * SQUARE_UNITS + point.x} ${square.row * SQUARE_UNITS + point.y}`;
}

export function buildBackgroundPath({column, row}: Square): string {
  const side = SQUARE_UNITS;
  return `M${column * side} ${row * side}h${side}v${side}h${-side}Z`;
}

export function buildShapePath(square: Square): string {
  const moveTo = (x: number, y: number) => `M${formatPoint(square, x, y)}`;
  const lineTo = (x: number, y: number) => `L${formatPoint(square, x, y)}`;
  const arcTo = (x: number, y: number, radius: number, sweepFlag = 1) =>
    `A${radius} ${radius} 0 0 ${sweepFlag} ${formatPoint(square, x, y)}`;

  switch (square.shape) {
    case 'quarterDisc':
      return `${moveTo(0, 0)}${lineTo(100, 0)}${arcTo(0, 100, 100)}Z`;
    case 'halfDiscs':
      return `${moveTo(0, 0)}${arcTo(0, 100, 50)}Z${moveTo(50, 0)}${arcTo(50, 100, 50)}Z`;
    case 'dot':
      return `${moveTo(18, 50)}${arcTo(82, 50, 32)}${arcTo(18, 50, 32)}Z`;
    case 'leaf':
      return `${moveTo(0, 0)}${arcTo(100, 100, 100)}${arcTo(0, 0, 100)}Z`;
    case 'arcs':
      return ARC_RADII.map(
        ([inner, outer]) =>
          `${moveTo(outer, 0)}${arcTo(0, outer, outer)}${lineTo(0, inner)}${arcTo(inner, 0, inner, 0)}Z`,
      ).join('');
  }
}
