import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {radius, spacing} from '../../../theme/tokens';

/** Stands for the bio and the address, and with `hasHeading` for the avatar and name too. */
export function ProfileDetailSkeleton({hasHeading = false}: {hasHeading?: boolean}) {
  return (
    <SkeletonGroup style={styles.group}>
      {hasHeading && (
        <>
          <Skeleton width={88} height={88} borderRadius={radius.pill} style={styles.avatar} />
          <Skeleton width="55%" height={28} />
          <Skeleton width="75%" />
          <Skeleton width="45%" height={22} />
        </>
      )}
      <Skeleton />
      <Skeleton width="70%" />
      <Skeleton height={68} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md},
  avatar: {marginTop: -56},
});
