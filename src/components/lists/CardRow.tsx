import {Children, useContext, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {useIsDesktop} from '../../theme/useIsDesktop';
import {ContentWidthContext} from '../useContentStyle';

const THREE_COLUMN_MIN_WIDTH = 1440;

export function useCardColumnCount(): number {
  const isDesktop = useIsDesktop();
  const contentWidth = useContext(ContentWidthContext);
  const windowWidth = useWindowDimensions().width;

  if (!isDesktop || contentWidth === 'narrow') {
    return 1;
  }
  return contentWidth === 'wide' && windowWidth >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
}

/** One row of a card grid. The cards of an incomplete row keep the width of a column. */
export function CardRow({columnCount, children}: {columnCount: number; children: ReactNode}) {
  const cards = Children.toArray(children);

  return (
    <View style={styles.row}>
      {Array.from({length: columnCount}, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {cards[columnIndex]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md},
  cell: {flex: 1},
});
