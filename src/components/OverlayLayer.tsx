import {Activity, useContext, useEffect, useId, type ReactNode} from 'react';
import {Keyboard, Modal, Platform, StyleSheet, View, type ViewInstance} from 'react-native';
import {Portal} from 'react-native-paper';
import {useHardwareBack} from '../hooks/useHardwareBack';
import {OverlayContext} from './overlayContext';
import {ToastOutlet} from './ToastOutlet';

interface ContainerProps {
  /** The accessibility label of the dialog. */
  label: string;
  /** False while another route covers the layer. */
  isFocused: boolean;
  onRequestClose: () => void;
  children: ReactNode;
}

function focusView(view: ViewInstance | null) {
  view?.focus();
}

/** Modal traps focus and handles Escape. Activity hides it without discarding typed text. */
function WebContainer({label, isFocused, onRequestClose, children}: ContainerProps) {
  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
        {/* Takes the initial focus, which Modal would otherwise give to the backdrop. */}
        <View ref={focusView} tabIndex={-1} style={styles.focusTarget} />
        {children}
      </Modal>
    </Activity>
  );
}

/**
 * Not a native Modal: while one is being dismissed, iOS cannot present another, nor the share
 * sheet or the photo picker.
 */
function PhoneContainer({isFocused, onRequestClose, children}: ContainerProps) {
  useHardwareBack(isFocused, () => {
    onRequestClose();
    return true;
  });

  return (
    <View aria-modal={isFocused} onAccessibilityEscape={onRequestClose} style={styles.layer}>
      {children}
    </View>
  );
}

const Container = Platform.OS === 'web' ? WebContainer : PhoneContainer;

interface Props extends Omit<ContainerProps, 'isFocused'> {
  isFocused?: boolean;
  /** False during the exit animation. */
  isOpen?: boolean;
  /** Renders above the navigator. False for a layer that is itself a route. */
  isInPortal?: boolean;
}

/** The full-screen modal container of a sheet or dialog. */
export function OverlayLayer({
  isFocused = true,
  isOpen = true,
  isInPortal = true,
  children,
  ...containerProps
}: Props) {
  const id = useId();
  const {addLayer} = useContext(OverlayContext);

  useEffect(() => {
    if (isOpen && isFocused) {
      return addLayer({id, isInPortal});
    }
  }, [addLayer, id, isFocused, isInPortal, isOpen]);

  // A keyboard that is already open belongs to the screen below and would cover the layer.
  useEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  const layer = (
    <Container {...containerProps} isFocused={isFocused}>
      <View style={styles.layer}>
        {children}
        <ToastOutlet layerId={id} />
      </View>
    </Container>
  );

  if (!isInPortal) {
    return layer;
  }
  return (
    <Portal>
      <View style={isFocused ? styles.layer : styles.hidden}>{layer}</View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1},
  focusTarget: {outlineStyle: 'solid', outlineWidth: 0},
  hidden: {display: 'none'},
});
