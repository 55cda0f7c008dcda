import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {SectionHeader} from './SectionHeader';

interface Props<Item> {
  title: string;
  items: readonly Item[];
  collapsedCount: number;
  renderItems: (visibleItems: readonly Item[]) => ReactNode;
}

/** Shows the first `collapsedCount` items until the user asks for all, and nothing without items. */
export function ExpandableSection<Item>({title, items, collapsedCount, renderItems}: Props<Item>) {
  const {t} = useTranslation('components');
  const [isExpanded, setIsExpanded] = useState(false);

  if (items.length === 0) {
    return null;
  }
  const toggleAction = {
    label: isExpanded ? t('showLess') : t('showAll', {total: items.length}),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        action={items.length > collapsedCount ? toggleAction : undefined}
      />
      {renderItems(isExpanded ? items : items.slice(0, collapsedCount))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});
