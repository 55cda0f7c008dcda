import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card, CARD_PADDING} from './Card';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its direct children. */
export function ListGroup({children, style}: Props) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {padding: 0},
  divider: {marginHorizontal: CARD_PADDING},
});
