import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {OverlayLayer} from './OverlayLayer';
import {SheetPanel, type SheetContentProps} from './SheetPanel';

export interface ModalSheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, which stays open until `isOpen` is false. */
  onClose: () => void;
}

/**
 * A sheet opened from local state. Its children are mounted only while it is shown, in a portal:
 * - They do not see contexts provided below OverlayProvider, such as FormProvider or the route.
 * - Props reach them one commit late, which moves the cursor of a controlled input. Keep the state
 *   of a text field in a component inside the sheet.
 */
export function ModalSheet({isOpen, onClose, ...contentProps}: ModalSheetProps) {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  } else if (!isOpen && isMounted && !isFocused) {
    // The sheet is hidden under another route, so there is no exit animation to wait for.
    setIsMounted(false);
  }

  if (!isMounted) {
    return null;
  }
  return (
    <OverlayLayer
      label={contentProps.title}
      isFocused={isFocused}
      isOpen={isOpen}
      onRequestClose={onClose}
    >
      <SheetPanel
        {...contentProps}
        isOpen={isOpen}
        onRequestClose={onClose}
        onClosed={() => setIsMounted(false)}
      />
    </OverlayLayer>
  );
}
