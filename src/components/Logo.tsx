import {StyleSheet, View} from 'react-native';
import {palettes} from '../theme/palettes';
import type {Square} from './artworkGeometry';
import {ArtworkGrid} from './ArtworkGrid';

const LOGO_SQUARES: Square[] = [
  {column: 0, row: 0, shape: 'dot', colorIndex: 1, quarterTurns: 0},
  {column: 1, row: 0, shape: 'halfDiscs', colorIndex: 2, quarterTurns: 2},
  {column: 0, row: 1, shape: 'dot', colorIndex: 2, quarterTurns: 0},
  {column: 1, row: 1, shape: 'arcs', colorIndex: 1, quarterTurns: 0},
];

export function Logo({size = 72}: {size?: number}) {
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size, borderRadius: size / 4}]}>
      <ArtworkGrid squares={LOGO_SQUARES} palette={palettes.miscellaneous} squareSize={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
