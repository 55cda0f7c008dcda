import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../../theme/tokens';
import {Card} from '../Card';
import {Skeleton, SkeletonGroup} from '../Skeleton';

const TITLE_WIDTHS = ['55%', '70%', '45%', '60%'] as const;

export function CardListSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {TITLE_WIDTHS.map(width => (
        <Card key={width} style={styles.card}>
          <Skeleton width={48} height={48} borderRadius={radius.thumbnail} />
          <View style={styles.text}>
            <Skeleton width={width} />
            <Skeleton width="35%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, gap: spacing.sm},
});
