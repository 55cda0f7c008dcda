import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../api/schema';
import {Toolbar} from '../../../components/Toolbar';
import {useProfileTools} from '../useProfileTools';

export function ProfileTools({profile}: {profile: Profile}) {
  const {t} = useTranslation('events');
  const actions = useProfileTools(profile);

  return <Toolbar label={t('organizer.title')} actions={actions} />;
}
