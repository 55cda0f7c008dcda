import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {FormField} from '../../../components/FormField';
import {FormTextField} from '../../../forms/FormTextField';
import {AudienceSummary} from '../../eventEditor/actions/AudienceSummary';
import {MAX_MESSAGE_LENGTH, type MessageValues} from '../useMessageForm';

const TEMPLATE_NAMES = ['delay', 'room', 'shoes', 'thanks'] as const;

export function MessageFields({
  eventId,
  form,
}: {
  eventId: string;
  form: UseFormReturn<MessageValues>;
}) {
  const {t} = useTranslation('attendees');

  function appendText(text: string) {
    const body = `${form.getValues('body').trimEnd()} ${text}`.trimStart();
    form.setValue('body', body, {shouldDirty: true, shouldValidate: true});
  }

  return (
    <>
      <AudienceSummary eventId={eventId} scope="this" />
      <FormTextField
        control={form.control}
        name="body"
        label={t('notify.message')}
        placeholder={t('notify.placeholder')}
        characterLimit={MAX_MESSAGE_LENGTH}
        multiline
      />
      <FormField label={t('notify.templates')}>
        <ChipRow>
          {TEMPLATE_NAMES.map(name => (
            <Chip
              key={name}
              label={t(`notify.template.${name}.label`)}
              onPress={() => appendText(t(`notify.template.${name}.text`))}
            />
          ))}
        </ChipRow>
      </FormField>
    </>
  );
}
