import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {SkeletonGrid} from '../../../components/lists/SkeletonGrid';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {radius, sizes, spacing} from '../../../theme/tokens';

function CardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} borderRadius={radius.thumbnail} />
      <View style={styles.lines}>
        <Skeleton width="45%" height={10} />
        <Skeleton width="85%" height={16} />
        <Skeleton width="65%" height={12} />
        <Skeleton width="35%" height={12} />
      </View>
    </Card>
  );
}

export function EventListSkeleton({hasDaySeparator}: {hasDaySeparator: boolean}) {
  return (
    <SkeletonGroup>
      {hasDaySeparator && <Skeleton width={110} height={10} style={styles.separator} />}
      <SkeletonGrid rowCount={4} CardSkeleton={CardSkeleton} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  separator: {alignSelf: 'center', marginTop: 7, marginBottom: 15},
  card: {flexDirection: 'row', gap: 14, padding: spacing.md},
  lines: {flex: 1, justifyContent: 'space-around'},
});
