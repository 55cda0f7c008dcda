import type {ReactNode} from 'react';
import type {TextProps as NativeTextProps} from 'react-native';
import {customText} from 'react-native-paper';
import type {Tone} from '../theme/themes';
import type {TextVariant} from '../theme/typography';
import {useAppTheme} from '../theme/useAppTheme';

const PaperText = customText<TextVariant>();

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'label', 'overline'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for the secondary, label and overline variants. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

export function Text({variant = 'body', tone, align = 'left', style, ...textProps}: TextProps) {
  const {tones} = useAppTheme();
  const defaultTone = SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'default';

  return (
    <PaperText
      {...textProps}
      variant={variant}
      style={[{color: tones[tone ?? defaultTone], textAlign: align}, style]}
    />
  );
}
