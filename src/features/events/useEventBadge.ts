import {useTranslation} from 'react-i18next';
import type {EventCard} from '../../api/schema';
import type {BadgeProps} from '../../components/Badge';
import {useFormatters} from '../../i18n/formatters';
import {mdiCheck, mdiRepeat} from '../../theme/icons.generated';
import {isShortPrice} from './pricePlacement';

const LOW_CAPACITY_THRESHOLD = 5;

/** Returns a badge for a cancellation, the user's registration or low capacity, in that order. */
export function useStatusBadge(event: EventCard): BadgeProps | undefined {
  const {t} = useTranslation(['events', 'common']);
  const {formatOrdinal} = useFormatters();
  const {registration, status, remainingCapacity = Infinity} = event;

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
  const isUpcoming = Date.parse(event.startAt) > Date.now();
  if (isUpcoming && event.registrationOpen && remainingCapacity <= LOW_CAPACITY_THRESHOLD) {
    const label =
      remainingCapacity > 0 ? t('placesLeft', {count: remainingCapacity}) : t('badge.full');
    return {label, tone: 'warning'};
  }
  return undefined;
}

/** Returns the one badge of a card: its status, or else its price or recurrence. */
export function useEventBadge(event: EventCard): BadgeProps | undefined {
  const {t} = useTranslation('events');
  const statusBadge = useStatusBadge(event);
  const {seriesRule, priceText, type} = event;
  const recurrenceBadge = seriesRule && {label: t(`badge.${seriesRule}`), icon: mdiRepeat};
  const priceBadge = isShortPrice(priceText) ? {label: priceText} : undefined;

  if (statusBadge) {
    return statusBadge;
  }
  // The price of a repeating class is often that of the whole course, which would mislead here.
  return type === 'class' ? (recurrenceBadge ?? priceBadge) : (priceBadge ?? recurrenceBadge);
}
