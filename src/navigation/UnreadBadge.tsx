import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Text} from '../components/Text';
import {useUnreadCount} from '../features/notifications/useUnreadCount';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radius} from '../theme/tokens';

const MAX_DISPLAYED_COUNT = 99;

export function UnreadBadge({style}: {style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation('navigation');
  const styles = useStyles();
  const count = useUnreadCount();

  if (count === 0) {
    return null;
  }
  return (
    <View role="img" aria-label={t('unreadCount', {count})} style={[styles.badge, style]}>
      <Text variant="badge" tone="onPrimary" align="center" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  }),
);
