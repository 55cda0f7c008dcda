import {StyleSheet} from 'react-native';
import {Button} from './Button';

interface Props {
  label: string;
  'aria-label': string;
  onPress?: () => void;
}

/** The `trailing` link of a ListRow. Without `onPress` it renders nothing. */
export function RowLink({onPress, ...labels}: Props) {
  return (
    onPress && (
      <Button
        {...labels}
        variant="link"
        maxFontSizeMultiplier={1.3}
        onPress={onPress}
        style={styles.link}
      />
    )
  );
}

const styles = StyleSheet.create({
  link: {justifyContent: 'flex-end', maxWidth: '35%'},
});
