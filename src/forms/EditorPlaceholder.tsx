import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormScreen} from '../components/FormScreen';
import {QueryErrorState} from '../components/QueryErrorState';
import {ScreenHeader} from '../components/ScreenHeader';
import {Skeleton, SkeletonGroup} from '../components/Skeleton';
import {radius, sizes, spacing} from '../theme/tokens';

const LABEL_WIDTHS = [64, 96, 48, 120, 80];

interface Props {
  title?: string;
  /** The query that the editor waits for. */
  query?: {error?: unknown; isFetching: boolean; refetch: () => unknown};
  /** Says why there is no form. Without it, the state of `query` is shown. */
  children?: ReactNode;
}

/** The screen that an editor shows in place of its form. */
export function EditorPlaceholder({title, query, children}: Props) {
  const navigation = useNavigation();
  const queryState = query?.error ? (
    <QueryErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
  ) : (
    <FormSkeleton />
  );
  return (
    <FormScreen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {children ?? queryState}
    </FormScreen>
  );
}

function FormSkeleton() {
  return (
    <SkeletonGroup style={styles.fields}>
      {LABEL_WIDTHS.map(width => (
        <View key={width} style={styles.field}>
          <Skeleton width={width} />
          <Skeleton height={sizes.input} borderRadius={radius.input} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.screen},
  field: {gap: spacing.sm},
});
