import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReportReason} from '../../../api/schema';
import {FormField} from '../../../components/FormField';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {mdiRadioboxBlank, mdiRadioboxMarked} from '../../../theme/icons.generated';

const REASONS: ReportReason[] = ['spam', 'misleading', 'offensive', 'impersonation', 'other'];

interface Props {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonField({value, onChange}: Props) {
  const {t} = useTranslation('moderation');

  return (
    <FormField label={t('report.reason')}>
      <View role="radiogroup" aria-label={t('report.reason')}>
        <ListGroup>
          {REASONS.map(reason => (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={reason === value}
              title={t(`reason.${reason}`)}
              trailing={
                reason === value ? (
                  <Icon path={mdiRadioboxMarked} tone="accent" />
                ) : (
                  <Icon path={mdiRadioboxBlank} tone="secondary" />
                )
              }
              onPress={() => onChange(reason)}
            />
          ))}
        </ListGroup>
      </View>
    </FormField>
  );
}
