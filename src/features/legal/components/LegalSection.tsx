import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';

interface Props {
  icon: string;
  title: string;
  /** One paragraph per line. */
  body: string;
  children?: ReactNode;
}

export function LegalSection({icon, title, body, children}: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone="accent" />
        <Text role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      {body.split('\n').map(paragraph => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.lg},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
