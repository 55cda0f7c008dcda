import {StyleSheet, View} from 'react-native';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {radius, spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';

/** The heights of the cards in each row. */
const CARD_HEIGHTS = {
  phone: [[86, 86], [86, 86], [65], [212], [160]],
  desktop: [[86, 86, 86, 86, 86], [262], [280]],
};

export function StatisticsSkeleton() {
  const rows = CARD_HEIGHTS[useIsDesktop() ? 'desktop' : 'phone'];
  return (
    <SkeletonGroup style={styles.group}>
      {rows.map((heights, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {heights.map((height, index) => (
            <Skeleton key={index} height={height} borderRadius={radius.card} style={styles.card} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md},
  row: {flexDirection: 'row', gap: spacing.md},
  card: {flex: 1},
});
