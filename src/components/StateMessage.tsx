import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {Button, type ButtonProps} from './Button';
import {Text} from './Text';

export interface StateMessageProps {
  illustration: ReactNode;
  title: string;
  description?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  role?: 'alert';
}

/** The layout shared by EmptyState and ErrorState, centered in the available space. */
export function StateMessage({
  illustration,
  title,
  description,
  action,
  secondaryAction,
  role,
}: StateMessageProps) {
  // Two actions fill the row, so that they are equally wide when they wrap.
  const actionStyle = [styles.action, action && secondaryAction && styles.pairedAction];

  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        <Text role={role} variant="header" align="center">
          {title}
        </Text>
        {description ? (
          <Text tone="secondary" align="center">
            {description}
          </Text>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button style={actionStyle} {...action} />}
          {secondaryAction && (
            <Button variant="secondary" style={actionStyle} {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xxl,
  },
  text: {width: '100%', maxWidth: 360, gap: spacing.sm},
  action: {minWidth: 144},
  pairedAction: {flexGrow: 1},
  actions: {
    width: '100%',
    maxWidth: 360,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 10,
  },
});
