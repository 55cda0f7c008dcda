import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {StatisticsTotal} from '../../../api/schema';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Meter} from '../../../components/Meter';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {useFigures, type Figure} from '../useFigures';

const MIN_CARD_WIDTH = 120;

function FigureCards({figures}: {figures: Figure[]}) {
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.cardRow}>
      {figures.map(({icon, label, text, description}) => (
        <Card key={label} style={[styles.card, {flexBasis}]}>
          <View accessible role="group" aria-label={description} style={styles.content}>
            <View style={styles.heading}>
              <Text variant="label" style={styles.label}>
                {label}
              </Text>
              <Icon path={icon} size={18} tone="secondary" />
            </View>
            <Text variant="detailTitle">{text}</Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

export function TotalCards({total}: {total: StatisticsTotal}) {
  const isDesktop = useIsDesktop();
  const figures = useFigures(total);
  if (isDesktop) {
    return <FigureCards figures={Object.values(figures)} />;
  }

  const {label, text, description} = figures.fillRate;
  return (
    <>
      <FigureCards figures={[figures.viewCount, figures.followCount]} />
      <FigureCards figures={[figures.registrationCount, figures.waitlistCount]} />
      <Card style={styles.content}>
        <View accessible role="group" aria-label={description} style={styles.heading}>
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
          <Text variant="cardTitle">{text}</Text>
        </View>
        {total.fillRate !== undefined && (
          <Meter label={label} segments={[{value: total.fillRate, color: 'success'}]} max={100} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cardRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  card: {flexGrow: 1, flexShrink: 1},
  content: {gap: 6},
  heading: {flexDirection: 'row', alignItems: 'center'},
  label: {flexGrow: 1},
});
