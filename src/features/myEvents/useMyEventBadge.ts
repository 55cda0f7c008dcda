import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventCard} from '../../api/schema';
import type {BadgeProps} from '../../components/Badge';
import {mdiStar} from '../../theme/icons.generated';

/** Returns the `getBadge` of My events. A card labels a registration by itself. */
export function useMyEventBadge() {
  const {t} = useTranslation(['follows', 'common']);

  return useMemo(() => {
    const followingBadge: BadgeProps = {label: t('following'), tone: 'accent', icon: mdiStar};
    const cancelledBadge: BadgeProps = {
      label: t('common:registrationStatus.cancelled_by_organizer'),
      tone: 'danger',
    };

    return ({status, isFollowed, registration}: EventCard) => {
      if (status === 'cancelled') {
        return cancelledBadge;
      }
      return isFollowed && !registration ? followingBadge : undefined;
    };
  }, [t]);
}
