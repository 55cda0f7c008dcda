import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {eventSchema} from './eventSchema';
import type {EventValues} from './eventValues';
import {mergeValues, type MergeResult} from './mergeValues';
import {listInvalidFields} from './stepFields';

export type EventForm = UseFormReturn<EventValues>;

export function useEventForm(defaultValues: EventValues): EventForm {
  // The field of an error may be on another step, so useEditorSteps moves the focus.
  const form = useForm<EventValues>({
    resolver: yupResolver(eventSchema),
    defaultValues,
    shouldFocusError: false,
  });

  // react-hook-form revalidates only after a submit, and only the edited field, whereas here a
  // step validates before any submit and one field's error can depend on another field.
  useEffect(() => {
    const subscription = form.watch(() => {
      const names = listInvalidFields(form).map(({name}) => name);
      if (names.length > 0) {
        void form.trigger(names);
      }
    });
    return () => subscription.unsubscribe();
  }, [form]);

  return form;
}

export function replaceValues(form: EventForm, values: EventValues) {
  form.reset(values, {keepDefaultValues: true, keepFieldsRef: true});
}

/** Makes `newBase` the form's unedited state, and reapplies the edits made since `oldBase`. */
export function rebaseForm(
  form: EventForm,
  oldBase: EventValues,
  newBase: EventValues,
): MergeResult {
  const merge = mergeValues(oldBase, form.getValues(), newBase);
  form.reset(newBase, {keepFieldsRef: true});
  replaceValues(form, merge.values);
  return merge;
}
