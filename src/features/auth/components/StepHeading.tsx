import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';

export function StepHeading({title, description}: {title: string; description: ReactNode}) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="detailTitle">
        {title}
      </Text>
      <Text tone="secondary">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.xs},
});
