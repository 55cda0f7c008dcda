import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../components/Button';
import {Logo} from '../components/Logo';
import {Text} from '../components/Text';
import {createThemedStyles} from '../theme/createThemedStyles';
import {
  mdiAccountGroupOutline,
  mdiCalendarEditOutline,
  mdiChartBar,
  mdiPlus,
} from '../theme/icons.generated';
import {spacing} from '../theme/tokens';
import {SidebarLink} from './SidebarLink';
import {TABS} from './tabs';
import {UnreadBadge} from './UnreadBadge';

const ORGANIZER_LINKS = [
  {name: 'OrganizerProfiles', label: 'screen.OrganizerProfiles', icon: mdiAccountGroupOutline},
  {name: 'Organizer', label: 'events', icon: mdiCalendarEditOutline},
  {name: 'Statistics', label: 'screen.Statistics', icon: mdiChartBar},
] as const;

export function Sidebar({currentRouteName}: {currentRouteName?: string}) {
  const {t} = useTranslation('navigation');
  const styles = useStyles();
  const navigation = useNavigation();
  const {top, bottom} = useSafeAreaInsets();
  const padding = {paddingTop: top + spacing.xl, paddingBottom: bottom + spacing.xl};

  return (
    <ScrollView
      role="navigation"
      style={styles.sidebar}
      contentContainerStyle={[styles.content, padding]}
    >
      <View style={styles.brand}>
        <Logo size={36} />
        <Text variant="sheetTitle">Korak</Text>
      </View>
      {TABS.map(({name, icon, selectedIcon}) => (
        <SidebarLink
          key={name}
          label={t(`screen.${name}`)}
          icon={name === currentRouteName ? selectedIcon : icon}
          isSelected={name === currentRouteName}
          onPress={() => navigation.navigate('Tabs', {screen: name, merge: true}, {pop: true})}
          badge={name === 'Notifications' && <UnreadBadge />}
        />
      ))}
      <Text variant="overline" style={styles.sectionTitle}>
        {t('screen.Organizer')}
      </Text>
      {ORGANIZER_LINKS.map(({name, label, icon}) => (
        <SidebarLink
          key={name}
          label={t(label)}
          icon={icon}
          isSelected={name === currentRouteName}
          onPress={() => navigation.navigate(name, undefined, {pop: true})}
        />
      ))}
      <View style={styles.footer}>
        <Button
          label={t('screen.NewEvent')}
          icon={mdiPlus}
          onPress={() => navigation.navigate('NewEvent', undefined, {pop: true, merge: true})}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    sidebar: {
      flexGrow: 0,
      flexShrink: 0,
      width: 236,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: {
      flexGrow: 1,
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
    },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: spacing.sm,
      paddingBottom: spacing.screen,
    },
    sectionTitle: {paddingHorizontal: 14, paddingTop: spacing.screen, paddingBottom: spacing.sm},
    footer: {flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.lg},
  }),
);
