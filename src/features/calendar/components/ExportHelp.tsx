import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {ModalSheet} from '../../../components/ModalSheet';
import {
  mdiAccountGroupOutline,
  mdiApple,
  mdiGoogle,
  mdiHelpCircleOutline,
  mdiMicrosoftOutlook,
  mdiWordpress,
} from '../../../theme/icons.generated';

const SOURCES = [
  {name: 'google', icon: mdiGoogle},
  {name: 'outlook', icon: mdiMicrosoftOutlook},
  {name: 'apple', icon: mdiApple},
  {name: 'meetup', icon: mdiAccountGroupOutline},
  {name: 'wordpress', icon: mdiWordpress},
] as const;

export function ExportHelp() {
  const {t} = useTranslation('calendar');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="link"
        icon={mdiHelpCircleOutline}
        label={t('help.open')}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        title={t('help.title')}
        subtitle={t('help.subtitle')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ListGroup>
          {SOURCES.map(({name, icon}) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`apps.${name}`)}
              subtitle={t(`help.steps.${name}`)}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </>
  );
}
