import {PixelRatio, StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import type {Palette} from '../theme/palettes';
import {
  buildBackgroundPath,
  buildShapePath,
  getBackgroundIndex,
  SQUARE_UNITS,
  type Square,
} from './artworkGeometry';

interface Props {
  squares: readonly Square[];
  palette: Palette;
  squareSize: number;
}

/** Draws one path per color, whatever the number of squares. The parent clips the overflow. */
export function ArtworkGrid({squares, palette, squareSize}: Props) {
  // Edges between device pixels would be antialiased into visible seams.
  const side = Math.ceil(squareSize * PixelRatio.get()) / PixelRatio.get();
  const columnCount = Math.max(...squares.map(square => square.column)) + 1;
  const rowCount = Math.max(...squares.map(square => square.row)) + 1;
  const alternateSquares = squares.filter(square => getBackgroundIndex(square) === 1);

  return (
    <View style={styles.grid}>
      <Svg
        width={columnCount * side}
        height={rowCount * side}
        viewBox={`0 0 ${columnCount * SQUARE_UNITS} ${rowCount * SQUARE_UNITS}`}
      >
        <Rect
          width={columnCount * SQUARE_UNITS}
          height={rowCount * SQUARE_UNITS}
          fill={palette[0]}
        />
        <Path d={alternateSquares.map(buildBackgroundPath).join('')} fill={palette[1]} />
        {palette.map((color, colorIndex) => {
          const path = squares
            .filter(square => square.colorIndex === colorIndex)
            .map(buildShapePath)
            .join('');
          return path ? <Path key={color} d={path} fill={color} /> : null;
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {position: 'absolute', top: 0, left: 0},
});
