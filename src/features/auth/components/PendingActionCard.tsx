import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import type {ActionSummary} from '../../../state/PendingActionProvider';
import {spacing} from '../../../theme/tokens';

export function PendingActionCard({title, reason, artwork}: ActionSummary) {
  return (
    <Card style={styles.card}>
      {artwork}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary">{reason}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
