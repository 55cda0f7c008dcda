import {StyleSheet, View} from 'react-native';
import {palettes} from '../theme/palettes';
import {LOGO_SQUARES} from './artworkGeometry';
import {ArtworkGrid} from './ArtworkGrid';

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
