import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Tone} from '../theme/themes';
import {useAppTheme} from '../theme/useAppTheme';

interface Props {
  /** A path from theme/icons.generated. */
  path: string;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({path, size = 22, tone = 'default'}: Props) {
  const {tones} = useAppTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={tones[tone]} />
      </Svg>
    </View>
  );
}
