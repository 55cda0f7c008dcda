import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {
  mdiAccountOutline,
  mdiCalendarRemoveOutline,
  mdiSchoolOutline,
  mdiStarOutline,
} from '../../../theme/icons.generated';
import {SettingsSection} from './SettingsSection';

const DELETED_ITEMS = [
  {name: 'account', icon: mdiAccountOutline},
  {name: 'registrations', icon: mdiCalendarRemoveOutline},
  {name: 'follows', icon: mdiStarOutline},
  {name: 'profiles', icon: mdiSchoolOutline},
] as const;

export function DeletionSummary() {
  const {t} = useTranslation('account');

  return (
    <SettingsSection title={t('deletion.summary')}>
      <ListGroup>
        {DELETED_ITEMS.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deletion.item.${name}.title`)}
            subtitle={t(`deletion.item.${name}.description`)}
          />
        ))}
      </ListGroup>
    </SettingsSection>
  );
}
