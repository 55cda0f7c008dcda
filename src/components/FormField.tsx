import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../theme/tokens';
import {Text} from './Text';

export interface FormFieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  counter?: {count: number; limit: number};
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormField({label, hint, error, counter, style, children}: FormFieldProps) {
  const hasFooter = Boolean(error || hint || counter);

  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {hasFooter && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <Text role="alert" variant="secondary" tone="danger">
                {error}
              </Text>
            ) : null}
            {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
          </View>
          {counter && (
            <Text
              variant="secondary"
              tone={counter.count > counter.limit ? 'danger' : 'secondary'}
            >{`${counter.count} / ${counter.limit}`}</Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  footer: {flexDirection: 'row', gap: spacing.md},
  message: {flex: 1},
});
