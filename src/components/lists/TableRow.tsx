import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {spacing} from '../../theme/tokens';
import {CARD_PADDING} from '../Card';
import {Text} from '../Text';
import {CardSegment} from './CardSegment';

type TableColumn<Name extends string> = {name: Name; style: ViewStyle};

interface RowProps<Name extends string> {
  columns: readonly TableColumn<Name>[];
  cells: Record<Name, ReactNode>;
}

export function TableRow<Name extends string>({columns, cells}: RowProps<Name>) {
  return (
    <View style={styles.row}>
      {columns.map(({name, style}) => (
        <View key={name} style={style}>
          {cells[name]}
        </View>
      ))}
    </View>
  );
}

interface HeaderProps<Name extends string> {
  columns: readonly TableColumn<Name>[];
  getLabel: (name: Name) => string;
}

/** Hidden from screen readers, for which each row names its own values. */
export function TableHeader<Name extends string>({columns, getLabel}: HeaderProps<Name>) {
  return (
    <CardSegment isFirst>
      <View aria-hidden style={[styles.row, styles.header]}>
        {columns.map(({name, style}) => (
          <View key={name} style={style}>
            <Text variant="overline">{getLabel(name)}</Text>
          </View>
        ))}
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  header: {paddingVertical: spacing.md},
});
