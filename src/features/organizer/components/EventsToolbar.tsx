import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ManagedEventsPeriod} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {SectionHeader} from '../../../components/SectionHeader';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {mdiCalendarImportOutline} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';

const PERIODS: ManagedEventsPeriod[] = ['upcoming', 'drafts', 'past'];

export function parsePeriod(routeParam: string | undefined): ManagedEventsPeriod {
  return PERIODS.find(period => period === routeParam) ?? 'upcoming';
}

interface Props {
  period: ManagedEventsPeriod;
  onChangePeriod: (period: ManagedEventsPeriod) => void;
}

export function EventsToolbar({period, onChangePeriod}: Props) {
  const {t} = useTranslation(['organizer', 'navigation']);
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const importAction = {
    label: t('navigation:screen.CalendarImport'),
    onPress: () => navigation.navigate('CalendarImport'),
  };

  return (
    <View style={[styles.toolbar, isDesktop && styles.desktopToolbar]}>
      {!isDesktop && <SectionHeader title={t('navigation:events')} action={importAction} />}
      <SegmentedControl
        label={t('navigation:events')}
        options={PERIODS.map(value => ({value, label: t(`period.${value}`)}))}
        value={period}
        onChange={onChangePeriod}
        style={isDesktop && styles.desktopSegments}
      />
      {isDesktop && (
        <Button {...importAction} icon={mdiCalendarImportOutline} variant="secondary" isCompact />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {gap: spacing.md, marginBottom: spacing.md},
  desktopToolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
  desktopSegments: {minWidth: 380},
});
