import {memo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {StyleFamily} from '../api/schema';
import {palettes} from '../theme/palettes';
import {radius, sizes} from '../theme/tokens';
import {generateSquares, MAX_ROW_COUNT} from './artworkGeometry';
import {ArtworkGrid} from './ArtworkGrid';
import {PhotoLayer} from './PhotoLayer';

const MIN_COVER_COLUMN_COUNT = 4;
const MAX_COVER_SQUARE_SIZE = 120;

export interface ArtworkSource {
  /** Selects the shapes: the series id, or else the id of the event or profile. */
  seed: string;
  /** Selects the palette. */
  family?: StyleFamily;
  /** An absolute URL. The photo is drawn over the artwork. */
  photoUrl?: string | null;
}

interface ArtworkProps extends ArtworkSource {
  size?: number;
  borderRadius?: number;
}

/** A thumbnail of 2 × 2 squares. */
export const Artwork = memo(function ArtworkView({
  seed,
  family = 'miscellaneous',
  photoUrl,
  size = sizes.thumbnail,
  borderRadius = radius.thumbnail,
}: ArtworkProps) {
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size, borderRadius}]}>
      <ArtworkGrid
        squares={generateSquares(seed, 2, 2)}
        palette={palettes[family]}
        squareSize={size / 2}
      />
      <PhotoLayer url={photoUrl} />
    </View>
  );
});

interface CoverArtworkProps extends ArtworkSource {
  height: number;
  borderRadius?: number;
}

/** Fills the width of its parent: 4 squares across on a phone, and more on a wider screen. */
export const CoverArtwork = memo(function CoverArtworkView({
  seed,
  family = 'miscellaneous',
  photoUrl,
  height,
  borderRadius,
}: CoverArtworkProps) {
  const windowWidth = useWindowDimensions().width;
  // The measured width is 0 before the first layout and while the screen is hidden.
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || windowWidth;
  const columnCount = Math.max(MIN_COVER_COLUMN_COUNT, Math.ceil(width / MAX_COVER_SQUARE_SIZE));
  const squareSize = Math.max(width / columnCount, height / MAX_ROW_COUNT);
  const squares = generateSquares(seed, columnCount, Math.ceil(height / squareSize));

  return (
    <View
      aria-hidden
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, {height, borderRadius}]}
    >
      <ArtworkGrid squares={squares} palette={palettes[family]} squareSize={squareSize} />
      <PhotoLayer url={photoUrl} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
