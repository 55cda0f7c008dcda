import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../../components/FormField';
import {ListGroup} from '../../../components/ListGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {FormTextField} from '../../../forms/FormTextField';
import {mdiScaleBalance, mdiTicketConfirmationOutline} from '../../../theme/icons.generated';
import {FieldRow} from '../components/FieldRow';
import {FormDateField} from '../components/FormDateField';
import type {EventValues} from '../form/eventValues';
import {useEventValues} from '../form/useEventValues';

export function RegistrationStep() {
  const {t} = useTranslation('eventEditor', {keyPrefix: 'registration'});
  const {setValue} = useFormContext<EventValues>();
  const {registrationOpen, roleRequired, regOpensAt, regClosesAt, recurrence} = useEventValues();
  const hasWindow = regOpensAt !== '' || regClosesAt !== '';
  // A paused registration keeps its window, and a value that is saved stays visible.
  const showsWindow = registrationOpen || hasWindow;

  function changeRoleRequired(isRequired: boolean) {
    setValue('maxRoleImbalance', '');
    setValue('roleRequired', isRequired, {shouldDirty: true});
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={mdiTicketConfirmationOutline}
          title={t('isOpen')}
          subtitle={t('isOpenHint')}
          value={registrationOpen}
          onChange={isOpen => setValue('registrationOpen', isOpen, {shouldDirty: true})}
        />
      </ListGroup>
      <FieldRow minWidths={[150, 150]}>
        <FormTextField name="priceText" label={t('price')} placeholder={t('pricePlaceholder')} />
        <FormTextField
          name="capacity"
          label={t('capacity')}
          placeholder={t('unlimited')}
          inputMode="numeric"
        />
      </FieldRow>
      <ListGroup>
        <SwitchRow
          icon={mdiScaleBalance}
          title={t('roleRequired')}
          subtitle={t('roleRequiredHint')}
          value={roleRequired}
          onChange={changeRoleRequired}
        />
      </ListGroup>
      {roleRequired && (
        <FormTextField
          name="maxRoleImbalance"
          label={t('imbalance')}
          placeholder={t('noLimit')}
          hint={t('imbalanceHint')}
          inputMode="numeric"
        />
      )}
      {showsWindow && (
        <FormField hint={hasWindow && recurrence.rule !== 'never' ? t('seriesHint') : undefined}>
          <FieldRow minWidths={[250, 250]}>
            <FormDateField
              name="regOpensAt"
              mode="datetime"
              label={t('opensAt')}
              hint={regOpensAt ? undefined : t('opensAtHint')}
              isClearable
            />
            <FormDateField
              name="regClosesAt"
              mode="datetime"
              label={t('closesAt')}
              hint={regClosesAt ? undefined : t('closesAtHint')}
              isClearable
            />
          </FieldRow>
        </FormField>
      )}
    </>
  );
}
