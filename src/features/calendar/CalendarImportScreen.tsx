import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {getErrorMessage} from '../../api/errorMessages';
import type {CalendarImport, Profile} from '../../api/schema';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import type {ScreenProps} from '../../navigation/routes';
import {HostGate} from '../eventEditor/components/HostGate';
import {ImportForm} from './components/ImportForm';
import {ImportPreview} from './components/ImportPreview';
import {ImportResult} from './components/ImportResult';
import {useImportCalendarMutation} from './importApi';
import {buildImportRequest, useImportForm} from './useImportForm';

const FILE_ERROR_CODES = ['invalid_calendar', 'too_many_entries', 'payload_too_large'] as const;

export function CalendarImportScreen({route}: ScreenProps<'CalendarImport'>) {
  const {t} = useTranslation('navigation');
  return (
    <HostGate
      title={t('screen.CalendarImport')}
      hostId={route.params?.hostId}
      renderContent={host => <ImportSteps initialHost={host} />}
    />
  );
}

function ImportSteps({initialHost}: {initialHost: Profile}) {
  const navigation = useNavigation();
  const runGuardedAction = useGuardedAction();
  const showErrorToast = useErrorToast();
  const {form, selectHost} = useImportForm(initialHost);
  const [importCalendar, {isLoading}] = useImportCalendarMutation();
  const [response, setResponse] = useState<CalendarImport>();
  const hasCreatedDrafts = response?.items.some(item => item.eventId) ?? false;

  usePreventRemove(response !== undefined && !hasCreatedDrafts, ({data: {action}}) => {
    if (['GO_BACK', 'POP'].includes(action.type)) {
      setResponse(undefined);
    } else {
      navigation.dispatch(action);
    }
  });

  function showError(error: unknown) {
    if (hasErrorCode(error, ...FILE_ERROR_CODES)) {
      setResponse(undefined);
      form.setError('file', {message: getErrorMessage(error)});
    } else {
      showErrorToast(error);
    }
  }

  function sendFile({dryRun}: {dryRun: boolean}) {
    const request = buildImportRequest(form.getValues(), dryRun);
    return runGuardedAction(async () => setResponse(await importCalendar(request).unwrap()), {
      onError: showError,
    });
  }

  if (!response) {
    return (
      <FormProvider {...form}>
        <ImportForm
          isLoading={isLoading}
          onSelectHost={selectHost}
          onSubmit={form.handleSubmit(() => sendFile({dryRun: true}))}
        />
      </FormProvider>
    );
  }
  return hasCreatedDrafts ? (
    <ImportResult items={response.items} />
  ) : (
    <ImportPreview
      preview={response}
      values={form.getValues()}
      isImporting={isLoading}
      onImport={() => sendFile({dryRun: false})}
    />
  );
}
