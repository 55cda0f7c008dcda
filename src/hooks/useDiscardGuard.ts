import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/useConfirm';
import {useServices} from '../services/ServicesProvider';

/**
 * Asks before the current route closes while `isDirty`. After a successful save, call
 * `allowLeaving` before navigating. `confirmLeaving` asks ahead of time, for a sheet that animates
 * out before its route closes.
 */
export function useDiscardGuard(isDirty: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {preventUnload} = useServices();
  const isLeavingAllowedRef = useRef(false);

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);

  async function confirmLeaving(): Promise<boolean> {
    if (!isDirty) {
      return true;
    }
    isLeavingAllowedRef.current ||= await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    return isLeavingAllowedRef.current;
  }

  usePreventRemove(isDirty, async ({data}) => {
    if (await confirmLeaving()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => (isDirty ? preventUnload?.() : undefined), [isDirty, preventUnload]);

  return {allowLeaving, confirmLeaving};
}
