import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../../api/errorMessages';
import type {Pin} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {ModalSheet} from '../../../components/ModalSheet';
import {TextField} from '../../../components/TextField';
import {useEnsureOnline} from '../../../hooks/useEnsureOnline';
import {mdiCrosshairsGps} from '../../../theme/icons.generated';
import {useDevicePosition} from '../../location/useDevicePosition';
import {useParsePinMutation} from '../api';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (pin: Pin) => void;
}

export function PinSheet({onSelect, ...sheetProps}: Props) {
  const {t} = useTranslation('venue');
  return (
    <ModalSheet {...sheetProps} title={t('pin.label')} subtitle={t('pin.purpose')}>
      <PinForm onSelect={onSelect} />
    </ModalSheet>
  );
}

function PinForm({onSelect}: Pick<Props, 'onSelect'>) {
  const {t} = useTranslation('venue');
  const {isDenied, isLocating, requestPosition} = useDevicePosition();
  const ensureOnline = useEnsureOnline();
  const [parsePin, {error, isLoading}] = useParsePinMutation();
  const [text, setText] = useState('');

  async function submitText(pinText: string) {
    if (!ensureOnline()) {
      return;
    }
    const {data: pin} = await parsePin({text: pinText});
    if (pin) {
      onSelect(pin);
    }
  }

  async function submitCurrentPosition() {
    const position = await requestPosition();
    if (position.status === 'found') {
      const {lat, lng} = position.coordinates;
      // The server adds the nearest city, which fills an empty city field.
      await submitText(`${lat.toFixed(6)}, ${lng.toFixed(6)}`);
    }
  }

  return (
    <>
      {!isDenied && (
        <Button
          variant="secondary"
          icon={mdiCrosshairsGps}
          label={t('pin.useCurrentPosition')}
          isLoading={isLocating}
          onPress={submitCurrentPosition}
        />
      )}
      <TextField
        label={t('pin.text')}
        hint={t('pin.textHint')}
        placeholder="46.0569, 14.5058"
        value={text}
        onChangeText={setText}
        error={error && getErrorMessage(error)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitText(text)}
      />
      <Button
        label={t('pin.set')}
        isDisabled={text.trim() === ''}
        isLoading={isLoading && !isLocating}
        onPress={() => submitText(text)}
      />
    </>
  );
}
