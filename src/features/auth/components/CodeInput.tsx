import {useState, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputInstance} from 'react-native';
import {Text} from '../../../components/Text';
import {useInputFrameStyles} from '../../../components/useInputFrameStyles';
import {spacing} from '../../../theme/tokens';

export const CODE_LENGTH = 6;

interface Props {
  label: string;
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
  ref?: Ref<TextInputInstance>;
}

/** Keeps the digits of `text`. A whole pasted code replaces the digits typed before it. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}

/** One invisible input over six boxes, so that autofill, paste and screen readers see one field. */
export function CodeInput({label, value, onChange, isInvalid, ref}: Props) {
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              frameStyles.frame,
              styles.box,
              isFocused && index === value.length && frameStyles.focused,
              isInvalid && frameStyles.invalid,
            ]}
          >
            <Text variant="detailTitle" maxFontSizeMultiplier={1.4}>
              {value.charAt(index)}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        selection={{start: value.length, end: value.length}}
        onChangeText={text => onChange(extractCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {position: 'absolute', inset: 0, opacity: 0.011, fontSize: 16},
});
