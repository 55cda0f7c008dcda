import {useTranslation} from 'react-i18next';
import type {EventCard} from '../../api/schema';
import type {BadgeProps} from '../../components/Badge';
import {useFormatters} from '../../i18n/formatters';
import {mdiCheck, mdiRepeat} from '../../theme/icons.generated';
import {isShortPrice} from './isShortPrice';

const LOW_CAPACITY_THRESHOLD = 5;

/** Returns the one fact that matters most on a card: its status, scarcity, recurrence or price. */
export function useEventBadge(event: EventCard): BadgeProps | undefined {
  const {t} = useTranslation(['events', 'common']);
  const {formatOrdinal} = useFormatters();
  const {registration, status, remainingCapacity = Infinity, seriesRule, priceText} = event;

  if (registration?.status === 'cancelled_by_organizer') {
    return {label: t('common:registrationStatus.cancelled_by_organizer'), tone: 'danger'};
  }
  if (status === 'cancelled') {
    return {label: t('common:eventStatus.cancelled'), tone: 'danger'};
  }
  if (registration?.status === 'confirmed') {
    return {label: t('badge.registered'), tone: 'success', icon: mdiCheck};
  }
  if (registration?.status === 'waitlisted') {
    const label = registration.waitlistPosition
      ? t('badge.waitlisted', {position: formatOrdinal(registration.waitlistPosition)})
      : t('common:registrationStatus.waitlisted');
    return {label, tone: 'warning'};
  }
  if (event.registrationOpen && remainingCapacity <= LOW_CAPACITY_THRESHOLD) {
    const label =
      remainingCapacity > 0 ? t('placesLeft', {count: remainingCapacity}) : t('badge.full');
    return {label, tone: 'warning'};
  }
  if (seriesRule) {
    return {label: t(`common:recurrenceRule.${seriesRule}`), icon: mdiRepeat};
  }
  return isShortPrice(priceText) ? {label: priceText} : undefined;
}
