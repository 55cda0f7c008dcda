import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormField} from '../../components/FormField';
import {Meter} from '../../components/Meter';
import {Text} from '../../components/Text';
import {usePhotoUrl} from '../../hooks/usePhotoUrl';
import {useFormatters} from '../../i18n/formatters';
import {mdiImagePlusOutline} from '../../theme/icons.generated';
import {spacing} from '../../theme/tokens';
import type {PhotoUpload} from './usePhotoUpload';

interface Props {
  label: string;
  /** Says what is shown without a photo. */
  placeholder: string;
  /** The photo's API path, or ''. */
  value: string;
  error?: string;
  upload: PhotoUpload;
  renderPreview: (photoUrl: string | undefined) => ReactNode;
}

export function PhotoField({label, placeholder, value, error, upload, renderPreview}: Props) {
  const {t} = useTranslation(['photos', 'common']);
  const photoUrl = usePhotoUrl(value, 'card');
  const {progress, errorMessage, choosePhoto, removePhoto} = upload;

  return (
    <FormField label={label} error={errorMessage ?? error}>
      <Card style={styles.card}>
        {renderPreview(progress?.previewUri ?? photoUrl)}
        {progress ? (
          <UploadProgress percent={Math.round(progress.fraction * 100)} />
        ) : (
          <View style={styles.content}>
            {value === '' && <Text variant="secondary">{placeholder}</Text>}
            <View style={styles.actions}>
              <Button
                variant="link"
                icon={mdiImagePlusOutline}
                label={t(value ? 'replace' : 'add')}
                onPress={choosePhoto}
              />
              {value !== '' && (
                <Button
                  variant="link"
                  tone="danger"
                  label={t('common:remove')}
                  aria-label={t('remove')}
                  onPress={removePhoto}
                />
              )}
            </View>
          </View>
        )}
      </Card>
    </FormField>
  );
}

function UploadProgress({percent}: {percent: number}) {
  const {t} = useTranslation('photos');
  const {formatPercent} = useFormatters();
  return (
    <View style={styles.progress}>
      <Text variant="secondary">{`${t('uploading')} · ${formatPercent(percent)}`}</Text>
      <Meter label={t('uploading')} segments={[{value: percent}]} max={100} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  content: {flex: 1},
  progress: {flex: 1, gap: spacing.sm},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg},
});
