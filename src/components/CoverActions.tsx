import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {mdiDotsHorizontal, mdiExportVariant} from '../theme/icons.generated';
import {IconButton} from './IconButton';

interface Props {
  /** Omit it to hide the share button. */
  onShare?: () => void;
  /** Omit it while loading: the button is dimmed, and a press opens the menu once it exists. */
  renderMenu?: (sheetProps: {isOpen: boolean; onClose: () => void}) => ReactNode;
}

/** The share and menu buttons over the cover of a detail screen. */
export function CoverActions({onShare, renderMenu}: Props) {
  const {t} = useTranslation(['components', 'common']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      {onShare && (
        <IconButton
          variant="floating"
          icon={mdiExportVariant}
          label={t('common:share')}
          onPress={onShare}
        />
      )}
      <IconButton
        variant="floating"
        icon={mdiDotsHorizontal}
        label={t('moreActions')}
        aria-expanded={isMenuOpen && renderMenu !== undefined}
        isDimmed={!renderMenu}
        onPress={() => setIsMenuOpen(true)}
      />
      {renderMenu?.({isOpen: isMenuOpen, onClose: () => setIsMenuOpen(false)})}
    </>
  );
}
