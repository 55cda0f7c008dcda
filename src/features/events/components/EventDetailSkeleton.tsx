import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {radius, spacing} from '../../../theme/tokens';

/** With `hasOverview` it also stands for the title, date and venue. */
export function EventDetailSkeleton({hasOverview = false}: {hasOverview?: boolean}) {
  return (
    <SkeletonGroup style={styles.group}>
      {hasOverview && (
        <>
          <Skeleton width="60%" height={22} />
          <Skeleton width="75%" height={28} />
          <Skeleton width="45%" />
          <Skeleton height={134} borderRadius={radius.card} />
        </>
      )}
      <Skeleton height={94} borderRadius={radius.card} />
      <Skeleton width="30%" height={18} />
      <Skeleton />
      <Skeleton width="70%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md},
});
