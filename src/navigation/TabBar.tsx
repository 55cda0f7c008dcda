import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {createThemedStyles} from '../theme/createThemedStyles';
import {spacing} from '../theme/tokens';
import {TABS} from './tabs';
import {UnreadBadge} from './UnreadBadge';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation('navigation');
  const styles = useStyles();
  const selectedRoute = state.routes[state.index];

  function selectTab(name: string) {
    if (name === selectedRoute?.name) {
      // useScrollToTop listens for this event.
      navigation.emit({type: 'tabPress', target: selectedRoute.key, canPreventDefault: true});
    } else {
      // Without `merge` the tab would lose its params, which hold the filters of Search.
      navigation.navigate(name, undefined, {merge: true});
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right},
      ]}
    >
      {TABS.map(({name, icon, selectedIcon}) => {
        const isSelected = name === selectedRoute?.name;
        const tone = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon path={isSelected ? selectedIcon : icon} size={26} tone={tone} />
            <Text
              variant="badge"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(`screen.${name}`)}
            </Text>
            {name === 'Notifications' && <UnreadBadge style={styles.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    // Tabs are equally wide unless a label needs more room.
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: '18%',
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
    },
    label: {fontSize: 11},
    badge: {position: 'absolute', top: spacing.xs, left: '52%'},
  }),
);
