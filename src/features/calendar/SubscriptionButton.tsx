import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {ModalSheet} from '../../components/ModalSheet';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {mdiCalendarSyncOutline} from '../../theme/icons.generated';
import {SubscriptionSettings} from './components/SubscriptionSettings';

/** Opens the private feed of My events. A guest sees nothing. */
export function SubscriptionButton() {
  const {t} = useTranslation('calendar');
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);

  if (!user) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={mdiCalendarSyncOutline}
        label={t('subscription.title')}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        title={t('subscription.title')}
        subtitle={t('subscription.subtitle')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <SubscriptionSettings />
      </ModalSheet>
    </>
  );
}
