import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SectionHeader} from '../../../components/SectionHeader';
import {spacing} from '../../../theme/tokens';

export function SettingsSection({title, children}: {title: string; children: ReactNode}) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} variant="overline" style={styles.header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm, marginTop: spacing.xs},
  header: {paddingHorizontal: spacing.xs},
});
