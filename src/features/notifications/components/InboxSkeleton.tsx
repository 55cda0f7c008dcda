import {StyleSheet, View} from 'react-native';
import {CARD_PADDING} from '../../../components/Card';
import {ListGroup} from '../../../components/ListGroup';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {radius, spacing} from '../../../theme/tokens';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%'] as const;

export function InboxSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width={72} height={12} style={styles.separator} />
      <ListGroup>
        {TITLE_WIDTHS.map(titleWidth => (
          <View key={titleWidth} style={styles.row}>
            <Skeleton width={42} height={42} borderRadius={radius.thumbnail} />
            <View style={styles.lines}>
              <Skeleton width={titleWidth} height={16} />
              <Skeleton width="90%" />
              <Skeleton width="25%" height={12} />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  separator: {alignSelf: 'center', marginTop: spacing.sm, marginBottom: spacing.md},
  row: {flexDirection: 'row', gap: spacing.md, padding: CARD_PADDING},
  lines: {flex: 1, gap: spacing.sm},
});
