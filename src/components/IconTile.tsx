import {StyleSheet, View} from 'react-native';
import type {FillTone} from '../theme/themes';
import {radius} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Icon} from './Icon';

interface Props {
  icon: string;
  tone?: FillTone;
  size?: number;
}

export function IconTile({icon, tone = 'secondary', size = 42}: Props) {
  const {colors, fills} = useAppTheme();
  const backgroundColor = tone === 'secondary' ? colors.surfaceRaised : fills[tone];

  return (
    <View style={[styles.tile, {width: size, height: size, backgroundColor}]}>
      <Icon path={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.thumbnail},
});
