import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {Button, type ButtonProps} from './Button';

interface Props {
  /** The accessibility label of the group. */
  label: string;
  actions: readonly ButtonProps[];
}

/** A wrapping row of compact buttons. It renders nothing without `actions`. */
export function Toolbar({label, actions}: Props) {
  if (actions.length === 0) {
    return null;
  }
  return (
    <View role="toolbar" aria-label={label} style={styles.toolbar}>
      {actions.map(action => (
        <Button
          key={action.label}
          {...action}
          isCompact
          variant="secondary"
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, paddingHorizontal: spacing.md},
});
