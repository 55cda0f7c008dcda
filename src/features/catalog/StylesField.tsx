import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../components/SelectField';
import {StylePicker} from './StylePicker';
import {MAX_STYLE_COUNT} from './stylesSchema';
import {useStyleCatalog} from './useStyleCatalog';

/** Edits `styles` of the enclosing FormProvider. */
export function StylesField() {
  const {t} = useTranslation('catalog');
  const {formatStyleNames} = useStyleCatalog();
  const {field, fieldState} = useController<{styles: string[]}, 'styles'>({name: 'styles'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        ref={field.ref}
        label={t('stylesField.label')}
        placeholder={t('stylesField.placeholder')}
        value={formatStyleNames(field.value)}
        error={fieldState.error?.message}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <StylePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={field.value}
        onChange={field.onChange}
        maxCount={MAX_STYLE_COUNT}
      />
    </>
  );
}
