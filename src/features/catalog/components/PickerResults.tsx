import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {getErrorMessage} from '../../../api/errorMessages';
import {ErrorState} from '../../../components/ErrorState';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {radius, sizes, spacing} from '../../../theme/tokens';

const SKELETON_ROW_COUNT = 5;

interface Props {
  query: {
    data?: unknown;
    currentData?: unknown;
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  isEmpty: boolean;
  emptyMessage: string;
  children: ReactNode;
}

function PickerContent({query, isEmpty, emptyMessage, children}: Props) {
  if (query.error && !query.currentData) {
    const message = getErrorMessage(query.error);
    return <ErrorState message={message} onRetry={query.refetch} isRetrying={query.isFetching} />;
  }
  if (!query.data) {
    return (
      <SkeletonGroup style={styles.skeletons}>
        {Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
          <Skeleton key={index} height={sizes.button} borderRadius={radius.card} />
        ))}
      </SkeletonGroup>
    );
  }
  if (isEmpty) {
    return (
      <Text tone="secondary" align="center" style={styles.emptyMessage}>
        {emptyMessage}
      </Text>
    );
  }
  return children;
}

/** The scrolling part of a picker, with its loading, failed and empty states. */
export function PickerResults(props: Props) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <PickerContent {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.screen},
  skeletons: {gap: spacing.sm},
  emptyMessage: {padding: spacing.xl},
});
