import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Platform, type ScrollViewInstance, type ViewInstance} from 'react-native';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {
  fieldsByStep,
  listInvalidFields,
  steps,
  type EventField,
  type Step,
} from './form/stepFields';
import type {EventForm} from './form/useEventForm';

export type EditorSteps = ReturnType<typeof useEditorSteps>;

/** A new event goes through the steps in order. A saved one opens on `initialStep` and returns to it. */
export function useEditorSteps(form: EventForm, initialStep?: Step) {
  const isSequential = initialStep === undefined;
  const isScreenFocused = useIsFocused();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const headingRef = useRef<ViewInstance>(null);
  const [target, setTarget] = useState<{step: Step; name?: EventField}>({
    step: initialStep ?? 'basics',
  });
  const {step} = target;
  const index = steps.indexOf(step);
  const returnStep = step === initialStep ? undefined : initialStep;
  const previousStep: Step | undefined = isSequential ? steps[index - 1] : returnStep;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
    if (target.name) {
      form.setFocus(target.name);
    } else {
      // Keyboard focus would otherwise stay on Next, which becomes Publish.
      headingRef.current?.focus();
    }
  }, [form, target]);

  useHardwareBack(Platform.OS === 'android' && isScreenFocused, openPreviousStep);

  function focusFirstError() {
    const [firstField] = listInvalidFields(form);
    if (firstField) {
      setTarget(firstField);
    }
  }

  /** Opens a step once the steps before it are valid, so Review always has valid values. */
  async function openStep(nextStep: Step) {
    const names = steps.slice(0, steps.indexOf(nextStep)).flatMap(name => fieldsByStep[name]);
    if (await form.trigger(names)) {
      setTarget({step: nextStep});
    } else {
      focusFirstError();
    }
  }

  /** Returns false when there is no previous step, so that going back leaves the editor. */
  function openPreviousStep(): boolean {
    if (previousStep) {
      void openStep(previousStep);
    }
    return previousStep !== undefined;
  }

  return {
    step,
    index,
    isSequential,
    scrollViewRef,
    headingRef,
    openStep,
    openPreviousStep,
    focusFirstError,
  };
}
