import {yupResolver} from '@hookform/resolvers/yup';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';
import {object} from 'yup';
import type {MessageResult} from '../../api/schema';
import {applyServerErrors} from '../../forms/applyServerErrors';
import {createTextSchema} from '../../forms/schemas';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {useSendMessageMutation} from './api';

export const MAX_MESSAGE_LENGTH = 500;

export type MessageValues = {body: string};

const messageSchema = object({body: createTextSchema({min: 1, max: MAX_MESSAGE_LENGTH})});

export function useMessageForm(eventId: string, onSent: (result: MessageResult) => void) {
  const runGuardedAction = useGuardedAction();
  const [sendMessage, {isSuccess: isSent}] = useSendMessageMutation();
  const [submitError, setSubmitError] = useState<unknown>();
  const form = useForm<MessageValues>({
    resolver: yupResolver(messageSchema),
    defaultValues: {body: ''},
  });
  // A retry repeats its id, so nothing arrives twice. Edited text needs another id, or the server
  // would discard it as a repeat.
  const idsByBodyRef = useRef(new Map<string, string>());

  function showSubmitError(error: unknown) {
    if (!applyServerErrors(form, error)) {
      setSubmitError(error);
    }
  }

  function submitValues({body}: MessageValues) {
    const id = idsByBodyRef.current.get(body) ?? generateUuid();
    idsByBodyRef.current.set(body, id);
    setSubmitError(undefined);
    return runGuardedAction(
      async () => onSent(await sendMessage({eventId, message: {id, body}}).unwrap()),
      {onError: showSubmitError},
    );
  }

  return {form, submitForm: () => form.handleSubmit(submitValues)(), submitError, isSent};
}
