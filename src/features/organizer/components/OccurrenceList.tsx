import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {getErrorMessage} from '../../../api/errorMessages';
import type {ManagedEvent} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {CARD_PADDING} from '../../../components/Card';
import {MenuButton} from '../../../components/MenuButton';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {sizes, spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {useListManagedOccurrencesQuery, type SeriesKey} from '../api';
import {useManagedEvent} from '../useManagedEvent';
import {FillStatus, isWithoutRegistration, STATUS_COLUMN_WIDTH} from './FillStatus';

export const THUMBNAIL_SIZE = 48;

type MenuHandler = {onOpenMenu: (item: ManagedEvent) => void};

export function OccurrenceList({onOpenMenu, ...seriesKey}: SeriesKey & MenuHandler) {
  const {t} = useTranslation();
  const {currentData, error, isFetching, refetch} = useListManagedOccurrencesQuery(seriesKey, {
    refetchOnMountOrArgChange: true,
  });

  if (currentData) {
    return currentData.map(item => (
      <Fragment key={item.event.id}>
        <Divider bold style={styles.divider} />
        <ManagedOccurrenceRow item={item} onOpenMenu={onOpenMenu} />
      </Fragment>
    ));
  }
  if (error && !isFetching) {
    return (
      <Banner
        tone="warning"
        message={getErrorMessage(error)}
        action={{label: t('retry'), onPress: refetch}}
        style={styles.state}
      />
    );
  }
  return (
    <SkeletonGroup style={styles.state}>
      <Skeleton height={sizes.chip} />
      <Skeleton height={sizes.chip} />
    </SkeletonGroup>
  );
}

function ManagedOccurrenceRow({item, onOpenMenu}: {item: ManagedEvent} & MenuHandler) {
  const isDesktop = useIsDesktop();
  const {startLabel, openEvent} = useManagedEvent(item.event);

  return (
    <View style={styles.row}>
      <Touchable onPress={openEvent} style={[styles.link, isDesktop && styles.desktopLink]}>
        <Text
          variant="label"
          tone="default"
          style={[styles.start, isDesktop && styles.desktopStart]}
        >
          {startLabel}
        </Text>
        {!isWithoutRegistration(item) && (
          <FillStatus item={item} style={isDesktop ? styles.desktopStatus : styles.status} />
        )}
      </Touchable>
      <MenuButton itemName={startLabel} onPress={() => onOpenMenu(item)} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {marginHorizontal: CARD_PADDING},
  state: {gap: spacing.sm, marginHorizontal: CARD_PADDING, marginBottom: CARD_PADDING},
  row: {flexDirection: 'row', alignItems: 'center'},
  link: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.input,
    paddingVertical: spacing.sm,
    paddingLeft: CARD_PADDING,
  },
  desktopLink: {paddingRight: spacing.sm},
  start: {minWidth: 124},
  desktopStart: {flex: 1, paddingLeft: THUMBNAIL_SIZE + spacing.md},
  status: {flexGrow: 1, flexShrink: 1},
  desktopStatus: {width: STATUS_COLUMN_WIDTH},
});
