import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {
  mdiBullhornOutline,
  mdiRepeat,
  mdiTicketConfirmationOutline,
} from '../../../theme/icons.generated';
import {sizes, spacing} from '../../../theme/tokens';
import {useNewProfileActions} from '../useNewProfileActions';

const BENEFITS = [
  {name: 'series', icon: mdiRepeat},
  {name: 'registration', icon: mdiTicketConfirmationOutline},
  {name: 'changes', icon: mdiBullhornOutline},
] as const;

export function Welcome() {
  const {t} = useTranslation('organizer');
  const actions = useNewProfileActions();

  return (
    <View style={styles.column}>
      <View>
        <EmptyState title={t('welcome.title')} description={t('welcome.description')} />
      </View>
      <ListGroup>
        {actions.map(({label, ...rowProps}) => (
          <ListRow key={label} {...rowProps} title={label} iconTone="accent" hasChevron />
        ))}
      </ListGroup>
      <View style={styles.benefits}>
        {BENEFITS.map(({name, icon}) => (
          <View key={name} style={styles.benefit}>
            <Icon path={icon} size={20} tone="secondary" />
            <Text variant="secondary" style={styles.benefitText}>
              {t(`welcome.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.dialog,
  },
  benefits: {gap: spacing.md, padding: spacing.xl},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  benefitText: {flex: 1},
});
