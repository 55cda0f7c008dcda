import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useServices} from '../../../services/ServicesProvider';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {
  mdiCalendarImportOutline,
  mdiFileAlertOutline,
  mdiFileCheckOutline,
} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import {MAX_FILE_MEGABYTES, type ImportValues} from '../useImportForm';

const TILES = {
  empty: {icon: mdiCalendarImportOutline, tone: 'accent'},
  picked: {icon: mdiFileCheckOutline, tone: 'success'},
  invalid: {icon: mdiFileAlertOutline, tone: 'danger'},
} as const;

export function FileField() {
  const {t} = useTranslation('calendar');
  const styles = useStyles();
  const {filePicker} = useServices();
  const showErrorToast = useErrorToast();
  const {field, fieldState} = useController<Partial<ImportValues>, 'file'>({name: 'file'});
  const file = field.value;
  const validState = file ? 'picked' : 'empty';
  const state = fieldState.invalid ? 'invalid' : validState;

  async function pickFile() {
    const pickedFile = await filePicker.pickCalendar().catch(showErrorToast);
    if (pickedFile) {
      field.onChange(pickedFile);
    }
  }

  return (
    <FormField error={fieldState.error?.message}>
      <Card onPress={pickFile} style={[styles.card, styles[state]]}>
        <IconTile {...TILES[state]} size={52} />
        <Text variant="cardTitle" align="center" numberOfLines={2} style={styles.name}>
          {file?.name ?? t('file.choose')}
        </Text>
        {file ? (
          <Text variant="control" tone="accent" align="center">
            {t('file.change')}
          </Text>
        ) : (
          <Text variant="secondary" align="center">
            {t('file.hint', {limit: MAX_FILE_MEGABYTES})}
          </Text>
        )}
      </Card>
    </FormField>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {alignItems: 'center', gap: spacing.xs, padding: spacing.screen},
    empty: {borderStyle: 'dashed', borderColor: colors.accent},
    picked: {borderColor: colors.border},
    invalid: {borderColor: colors.danger},
    name: {maxWidth: '100%', marginTop: spacing.sm},
  }),
);
