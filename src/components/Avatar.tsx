import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {StyleFamily} from '../api/schema';
import {palettes} from '../theme/palettes';
import {radius} from '../theme/tokens';
import {getInitials} from './getInitials';
import {PhotoLayer} from './PhotoLayer';
import {createRandomPicker} from './seededRandom';
import {Text} from './Text';

const DEFAULT_FAMILIES = [
  'salsa',
  'swing',
  'street',
  'world',
  'stage',
  'folk',
  'ballroom',
] as const;

interface Props {
  name: string;
  /** An absolute URL. */
  photoUrl?: string | null;
  /** Selects the gradient. Without it, `name` does. */
  family?: StyleFamily;
  /** Replaces the initials, for example with a waitlist position. */
  text?: string;
  size?: number;
}

export function Avatar({name, photoUrl, family, text = getInitials(name), size = 44}: Props) {
  const gradientId = useId();
  const pickItem = createRandomPicker(name);
  const [darkColor, brightColor] = palettes[family ?? pickItem(DEFAULT_FAMILIES)];

  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={brightColor} />
              <Stop offset="1" stopColor={darkColor} />
            </LinearGradient>
          </Defs>
          <Rect width={size} height={size} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Text
        variant="cardTitle"
        tone="onPrimary"
        allowFontScaling={false}
        style={{fontSize: size * 0.35, lineHeight: size / 2}}
      >
        {text}
      </Text>
      <PhotoLayer url={photoUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
