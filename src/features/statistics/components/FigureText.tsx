import {Text, type TextProps} from '../../../components/Text';
import type {Figure} from '../useFigures';

type Props = Omit<TextProps, 'children'> & {figure: Figure};

/** Shows the value alone, and names the figure to a screen reader. ARIA allows no label without a role. */
export function FigureText({figure, ...textProps}: Props) {
  return (
    <Text {...textProps} role="img" aria-label={figure.description}>
      {figure.text}
    </Text>
  );
}
