import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventCard, SeriesScope} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {ModalSheet} from '../../../components/ModalSheet';
import {OptionCards} from '../../../components/OptionCards';
import {Text} from '../../../components/Text';
import type {ConfirmOptions} from '../../../components/useConfirm';
import {useIsWithinDoubleTap} from '../../../hooks/useIsWithinDoubleTap';
import {useFormatters} from '../../../i18n/formatters';
import {spacing} from '../../../theme/tokens';
import {AudienceSummary} from './AudienceSummary';

const SCOPES: SeriesScope[] = ['this', 'following'];

export type EventSummary = Pick<EventCard, 'id' | 'title' | 'startAt' | 'seriesId'>;

interface PromptOptions extends ConfirmOptions {
  event: EventSummary;
  showsAudience: boolean;
}

type AnswerHandler = (scope: SeriesScope | null) => void;

/**
 * Confirms an action on an event and, in a series, asks which occurrences it applies to.
 * `requestScope` resolves to null when the user declines. The caller renders `scopeSheet`.
 */
export function useScopePrompt() {
  // The prompt outlives `isOpen`, so that the sheet keeps its content while it slides out.
  const [prompt, setPrompt] = useState<{options: PromptOptions; resolve: AnswerHandler}>();
  const [isOpen, setIsOpen] = useState(false);

  function requestScope(options: PromptOptions) {
    setIsOpen(true);
    return new Promise<SeriesScope | null>(resolve => setPrompt({options, resolve}));
  }

  const answerPrompt: AnswerHandler = scope => {
    setIsOpen(false);
    prompt?.resolve(scope);
  };

  const scopeSheet = prompt && (
    <ModalSheet
      title={prompt.options.title}
      subtitle={prompt.options.event.title}
      isOpen={isOpen}
      onClose={() => answerPrompt(null)}
    >
      <ScopeForm {...prompt.options} onAnswer={answerPrompt} />
    </ModalSheet>
  );

  return {requestScope, scopeSheet};
}

function ScopeForm({
  event,
  message,
  showsAudience,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: PromptOptions & {onAnswer: AnswerHandler}) {
  const {t} = useTranslation(['eventEditor', 'common']);
  const {formatDate} = useFormatters();
  const isWithinDoubleTap = useIsWithinDoubleTap();
  const [scope, setScope] = useState<SeriesScope>('this');
  const options = SCOPES.map(value => ({
    value,
    label: t(`common:seriesScope.${value}`),
    description: t(`scope.${value}`, {date: formatDate(event.startAt, 'short')}),
  }));

  return (
    <>
      {event.seriesId ? (
        <OptionCards label={t('scope.label')} options={options} value={scope} onChange={setScope} />
      ) : null}
      {showsAudience && <AudienceSummary eventId={event.id} scope={scope} />}
      {message ? <Text tone="secondary">{message}</Text> : null}
      <View style={styles.actions}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isDisabled={isDestructive && isWithinDoubleTap}
          onPress={() => onAnswer(scope)}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common:cancel')}
          onPress={() => onAnswer(null)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm},
});
