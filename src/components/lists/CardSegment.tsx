import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {radius} from '../../theme/tokens';
import {CARD_PADDING} from '../Card';

export interface SegmentPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

/** One row of a virtualized list. Consecutive segments look like one ListGroup. */
export function CardSegment({isFirst, isLast, children}: SegmentPosition & {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    segment: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    divider: {height: 1, marginHorizontal: CARD_PADDING, backgroundColor: colors.border},
  }),
);
