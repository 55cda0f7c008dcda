import {StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle} from 'react-native';
import type {FillTone} from '../theme/themes';
import {radius, spacing} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Button, type Action} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

/** With less room than this beside the action, the action moves under the text. */
const MIN_TEXT_WIDTH = 120;

interface Props {
  title?: string;
  message?: string;
  tone?: FillTone;
  icon?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({title, message, tone = 'accent', icon, action, style}: Props) {
  const {fills} = useAppTheme();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: fills[tone]}, style]}
    >
      {icon ? <Icon path={icon} size={20} tone={tone} /> : null}
      <View style={styles.content}>
        <View style={[styles.text, {flexBasis}]}>
          {title ? (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="secondary" tone={tone}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && <Button {...action} variant="link" tone={tone} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.input,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: {flexGrow: 1, flexShrink: 1, paddingVertical: 10},
});
