import {useTranslation} from 'react-i18next';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import type {Tone} from '../theme/themes';
import {useAppTheme} from '../theme/useAppTheme';

interface Props {
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({tone = 'accent', style}: Props) {
  const {t} = useTranslation('components');
  const {tones} = useAppTheme();

  return <ActivityIndicator aria-label={t('loading')} color={tones[tone]} style={style} />;
}
