import {useTranslation} from 'react-i18next';
import {useUpdateCurrentUserMutation} from '../../../api/currentUserApi';
import type {User} from '../../../api/schema';
import {ListGroup} from '../../../components/ListGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {SettingsSection} from './SettingsSection';

const SETTINGS = ['notifyChanges', 'notifyNewEvents', 'notifyByEmail'] as const;

function SettingRow({user, setting}: {user: User; setting: (typeof SETTINGS)[number]}) {
  const {t} = useTranslation('account');
  const runGuardedAction = useGuardedAction();
  const [updateCurrentUser, {isLoading, originalArgs}] = useUpdateCurrentUserMutation();
  // Showing the submitted value only during the request also rolls it back after a failure.
  const pendingValue = isLoading ? originalArgs?.[setting] : undefined;

  return (
    <SwitchRow
      title={t(`setting.${setting}`)}
      value={pendingValue ?? user[setting]}
      onChange={value => runGuardedAction(() => updateCurrentUser({[setting]: value}).unwrap())}
    />
  );
}

export function NotificationSection({user}: {user: User}) {
  const {t} = useTranslation('account');

  return (
    <SettingsSection title={t('section.notifications')}>
      <ListGroup>
        {SETTINGS.map(setting => (
          <SettingRow key={setting} user={user} setting={setting} />
        ))}
      </ListGroup>
    </SettingsSection>
  );
}
