import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../theme/tokens';
import {Artwork} from './Artwork';
import {Logo} from './Logo';
import {StateMessage, type StateMessageProps} from './StateMessage';

export function EmptyState(props: Omit<StateMessageProps, 'illustration' | 'role'>) {
  const illustration = (
    <View style={styles.tiles}>
      <View style={[styles.sideTile, styles.leftTile]}>
        <Artwork seed="left" family="salsa" size={78} borderRadius={radius.card} />
      </View>
      <View style={styles.centerTile}>
        <Logo size={100} />
      </View>
      <View style={[styles.sideTile, styles.rightTile]}>
        <Artwork seed="right" family="swing" size={78} borderRadius={radius.card} />
      </View>
    </View>
  );

  return <StateMessage {...props} illustration={illustration} />;
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', alignItems: 'center'},
  centerTile: {zIndex: 1, marginHorizontal: -spacing.lg},
  sideTile: {opacity: 0.6},
  leftTile: {transform: [{rotate: '-11deg'}]},
  rightTile: {transform: [{rotate: '11deg'}]},
});
