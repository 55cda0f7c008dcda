import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../../api/errorMessages';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';
import {RetryBanner} from '../../../components/RetryBanner';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {Text} from '../../../components/Text';
import {useConfirm} from '../../../components/useConfirm';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useAppDispatch} from '../../../state/hooks';
import {sessionEnded} from '../../../state/sessionSlice';
import {useDeleteAccountMutation, useGetDeletionPreviewQuery} from '../api';
import {DeletionPreview} from './DeletionPreview';
import {DeletionSummary} from './DeletionSummary';
import {DownloadDataRow} from './DownloadDataRow';

export function DeleteAccountForm({email, onDeleted}: {email: string; onDeleted: () => void}) {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const runGuardedAction = useGuardedAction();
  const {data: preview, error, isFetching, refetch} = useGetDeletionPreviewQuery();
  const [deleteAccount, {isLoading: isDeleting}] = useDeleteAccountMutation();

  // The user may be returning from handing a school over.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.confirm.title'),
      message: t('deletion.confirm.message'),
      confirmLabel: t('deletion.confirm.submit'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount().unwrap();
      onDeleted();
      dispatch(sessionEnded());
    }
  }

  return (
    <>
      <ScreenScrollView>
        <Text tone="secondary">{t('deletion.introduction', {email})}</Text>
        {error && <RetryBanner message={getErrorMessage(error)} onRetry={refetch} />}
        {preview && <DeletionPreview {...preview} />}
        <DeletionSummary />
        <ListGroup>
          <DownloadDataRow subtitle={t('deletion.downloadHint')} />
        </ListGroup>
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('deletion.submit')}
          variant="danger"
          isLoading={isFetching || isDeleting}
          isDisabled={!preview || preview.soleAdminSchools.length > 0}
          isDimmed={!isOnline}
          onPress={() => runGuardedAction(confirmDeletion)}
        />
      </ActionBar>
    </>
  );
}
