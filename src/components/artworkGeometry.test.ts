import {buildShapePath, generateSquares, getBackgroundIndex} from './artworkGeometry';

const SEED = '0b9f6a52-7c1e-4d3a-9a55-2f6f3c1d8e47';

it('generates the same squares for the same seed', () => {
  expect(generateSquares(SEED, 4, 3)).toEqual(generateSquares(SEED, 4, 3));
});

it('generates distinct thumbnails for similar seeds', () => {
  const seeds = Array.from({length: 100}, (_, index) => `event-${index}`);

  const thumbnails = seeds.map(seed => JSON.stringify(generateSquares(seed, 2, 2)));

  expect(new Set(thumbnails).size).toBe(seeds.length);
});

it('uses the top left corner of the cover as the thumbnail', () => {
  const corner = generateSquares(SEED, 11, 3).filter(({column, row}) => column < 2 && row < 2);

  expect(generateSquares(SEED, 2, 2)).toEqual(corner);
});

it('never draws a shape in the color of its background', () => {
  const squares = generateSquares(SEED, 100, 4);

  expect(squares.filter(square => square.colorIndex === getBackgroundIndex(square))).toEqual([]);
});

it('rotates a shape clockwise within its own square', () => {
  const square = {column: 1, row: 2, shape: 'quarterDisc', colorIndex: 2, quarterTurns: 1};

  expect(buildShapePath(square)).toBe('M200 200L200 300A100 100 0 0 1 100 200Z');
});
