import {useTranslation} from 'react-i18next';
import {mdiDotsVertical} from '../theme/icons.generated';
import {IconButton, type IconButtonProps} from './IconButton';

interface Props extends Pick<IconButtonProps, 'onPress' | 'style'> {
  /** Distinguishes the button from those of the other rows, for a screen reader. */
  itemName: string;
}

export function MenuButton({itemName, ...buttonProps}: Props) {
  const {t} = useTranslation('components');

  return (
    <IconButton
      {...buttonProps}
      variant="plain"
      tone="secondary"
      icon={mdiDotsVertical}
      label={t('openMenu', {name: itemName})}
    />
  );
}
