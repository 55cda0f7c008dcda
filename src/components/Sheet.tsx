import {useIsFocused} from '@react-navigation/native';
import {useImperativeHandle, useState, type Ref} from 'react';
import {OverlayLayer} from './OverlayLayer';
import {SheetPanel, type SheetContentProps} from './SheetPanel';

export interface SheetHandle {
  /** Slides the sheet out without calling `canClose`, for example after a successful submit. */
  close: () => void;
}

interface Props extends SheetContentProps {
  /** Called after the sheet has slid out. It must remove the route. */
  onClose: () => void;
  /** Called when the user dismisses the sheet; a false result keeps it open. */
  canClose?: () => boolean | Promise<boolean>;
  ref?: Ref<SheetHandle>;
}

/** The body of a route with `presentation: 'containedTransparentModal'` and `animation: 'none'`. */
export function Sheet({onClose, canClose, ref, ...contentProps}: Props) {
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(true);

  useImperativeHandle(ref, () => ({close: () => setIsOpen(false)}), []);

  async function requestClose() {
    if (isOpen && (!canClose || (await canClose()))) {
      setIsOpen(false);
    }
  }

  return (
    <OverlayLayer
      label={contentProps.title}
      isInPortal={false}
      isFocused={isFocused}
      onRequestClose={requestClose}
    >
      <SheetPanel
        {...contentProps}
        isOpen={isOpen}
        onRequestClose={requestClose}
        onClosed={onClose}
      />
    </OverlayLayer>
  );
}
