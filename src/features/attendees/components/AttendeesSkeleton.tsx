import {StyleSheet, View} from 'react-native';
import {CARD_PADDING} from '../../../components/Card';
import {ListGroup} from '../../../components/ListGroup';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {radius, sizes, spacing} from '../../../theme/tokens';

const NAME_WIDTHS = ['45%', '60%', '40%', '55%', '50%'] as const;

export function AttendeesSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={110} borderRadius={radius.card} />
      <Skeleton height={sizes.input} borderRadius={radius.input} />
      <Skeleton width={120} style={styles.heading} />
      <ListGroup>
        {NAME_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <Skeleton width={38} height={38} borderRadius={radius.pill} />
            <Skeleton width={width} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md},
  heading: {alignSelf: 'center', marginVertical: spacing.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
  },
});
