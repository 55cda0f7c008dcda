import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../../theme/tokens';

interface Props {
  /** The width below which each child wraps, at the default text size. */
  minWidths: number[];
  children: ReactNode;
}

/** Fields side by side, which share the row in proportion to `minWidths`. */
export function FieldRow({minWidths, children}: Props) {
  const {fontScale} = useWindowDimensions();
  const fields = Children.toArray(children);
  return (
    <View style={styles.row}>
      {minWidths.map((minWidth, index) => (
        <View
          key={index}
          style={[styles.field, {flexGrow: minWidth, flexBasis: minWidth * fontScale}]}
        >
          {fields[index]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.lg},
  field: {flexShrink: 1},
});
