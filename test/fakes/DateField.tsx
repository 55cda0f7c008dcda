import {Text, TextInput, View} from 'react-native';
import type {DateFieldProps} from '../../src/services/types';

/** Set it with `fireEvent.changeText(screen.getByLabelText(label), '2027-03-23T19:00')`. */
export function FakeDateField({label, value, onChange, hint, error}: DateFieldProps) {
  return (
    <View>
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
      <Text>{error ?? hint}</Text>
    </View>
  );
}
