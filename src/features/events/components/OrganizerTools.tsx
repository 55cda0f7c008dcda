import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventDetail} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {spacing} from '../../../theme/tokens';
import {useOrganizerActions} from '../useOrganizerActions';

export function OrganizerTools({event}: {event: EventDetail}) {
  const {t} = useTranslation('events');
  const actions = useOrganizerActions(event);

  // The only action on a draft is already its main action.
  if (actions.length === 0 || event.status === 'draft') {
    return null;
  }
  return (
    <View role="toolbar" aria-label={t('organizer.title')} style={styles.tools}>
      {actions.map(action => (
        <Button key={action.label} {...action} isCompact variant="secondary" style={styles.tool} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tool: {flexGrow: 1, paddingHorizontal: spacing.md},
});
