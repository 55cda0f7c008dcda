import {useCallback, useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {ConfirmDialog} from './ConfirmDialog';
import {OverlayContext, type Layer} from './overlayContext';
import {ToastOutlet} from './ToastOutlet';
import {ConfirmContext, type ConfirmOptions} from './useConfirm';
import {ToastContext, type ToastOptions} from './useToast';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

interface Confirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

function useToastState() {
  const [toast, setToast] = useState<ToastOptions>();
  const hideToast = useCallback(() => setToast(undefined), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [hideToast, toast]);

  return {toast, showToast: setToast, hideToast};
}

function useConfirmationState() {
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>(resolve => setConfirmation({options, resolve})),
    [],
  );

  // A confirmation that another one replaces is declined; an answered promise ignores this call.
  useEffect(() => () => confirmation?.resolve(false), [confirmation]);

  function answerConfirmation(isConfirmed: boolean) {
    confirmation?.resolve(isConfirmed);
    setConfirmation(undefined);
  }

  return {confirmation, confirm, answerConfirmation};
}

/**
 * Hosts toasts, confirmation dialogs and modal sheets. The content of a modal sheet sees only the
 * contexts above this provider, so render it inside all others, directly around the navigator.
 */
export function OverlayProvider({children}: PropsWithChildren) {
  const {toast, showToast, hideToast} = useToastState();
  const {confirmation, confirm, answerConfirmation} = useConfirmationState();
  const [layers, setLayers] = useState<Layer[]>([]);

  const addLayer = useCallback((layer: Layer) => {
    setLayers(current => [layer, ...current]);
    return () => setLayers(current => current.filter(other => other !== layer));
  }, []);

  const topLayerId = layers[0]?.id;
  const overlayState = useMemo(
    () => ({addLayer, topLayerId, toast, hideToast}),
    [addLayer, topLayerId, toast, hideToast],
  );

  return (
    <ToastContext value={showToast}>
      <ConfirmContext value={confirm}>
        <OverlayContext value={overlayState}>
          <Portal.Host>
            <View
              aria-hidden={layers.some(layer => layer.isInPortal)}
              collapsable={false}
              style={styles.content}
            >
              {children}
            </View>
            <ToastOutlet />
            {confirmation && (
              <ConfirmDialog {...confirmation.options} onAnswer={answerConfirmation} />
            )}
          </Portal.Host>
        </OverlayContext>
      </ConfirmContext>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
