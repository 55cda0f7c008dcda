import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionBar} from '../../../components/ActionBar';
import {Button, type ButtonProps} from '../../../components/Button';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useIsWithinDoubleTap} from '../../../hooks/useIsWithinDoubleTap';
import {mdiArrowRight} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {steps} from '../form/stepFields';
import type {EditorSteps} from '../useEditorSteps';
import type {EventSubmission} from '../useEventSubmission';
import {EditorColumns} from './EditorColumns';

interface Props {
  editorSteps: EditorSteps;
  submission: EventSubmission;
  isDraft: boolean;
}

function useFooterActions({editorSteps, submission, isDraft}: Props): {
  main: ButtonProps;
  leading?: ButtonProps;
} {
  const {t} = useTranslation(['eventEditor', 'common']);
  const isOnline = useIsOnline();
  const {step, index, isSequential, openStep, openPreviousStep} = editorSteps;
  const isWithinDoubleTap = useIsWithinDoubleTap(step);

  const createSubmitAction = (intent: 'save' | 'publish', label: string) => ({
    label,
    isLoading: submission.pendingIntent === intent,
    isDimmed: !isOnline,
    onPress: () => submission.submitForm(intent),
  });
  const review = {label: t('steps.review'), onPress: () => openStep('review')};

  if (!isDraft) {
    return {
      main: createSubmitAction('save', t('changes.action')),
      leading: step === 'review' ? undefined : review,
    };
  }
  if (step === 'review') {
    return {
      main: {...createSubmitAction('publish', t('publish.action')), isDisabled: isWithinDoubleTap},
      leading: createSubmitAction('save', t('review.saveDraft')),
    };
  }
  if (!isSequential) {
    return {main: {...review, trailingIcon: mdiArrowRight}};
  }
  return {
    main: {
      label: t('common:next'),
      trailingIcon: mdiArrowRight,
      onPress: () => openStep(steps[index + 1] ?? step),
    },
    leading:
      index > 0
        ? {label: t('common:back'), 'aria-label': t('previousStep'), onPress: openPreviousStep}
        : undefined,
  };
}

export function EditorFooter(props: Props) {
  const isDesktop = useIsDesktop();
  const {main, leading} = useFooterActions(props);
  const leadingButton = leading && <Button {...leading} variant="secondary" />;

  if (!isDesktop) {
    return (
      <ActionBar leading={leadingButton}>
        <Button {...main} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <EditorColumns>
        <View style={styles.desktopActions}>
          {leadingButton}
          <Button {...main} style={styles.desktopMainAction} />
        </View>
      </EditorColumns>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  desktopActions: {flexDirection: 'row', gap: spacing.md},
  desktopMainAction: {minWidth: 200, marginLeft: 'auto'},
});
