import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {hasErrorCode} from '../../../api/apiError';
import {getErrorMessage} from '../../../api/errorMessages';
import type {MemberRole, ProfileCard} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/useToast';
import {createEmailSchema} from '../../../forms/schemas';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {mdiAccountPlusOutline, mdiCheck} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import {EmailField} from '../../auth/components/EmailField';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';
import {useInviteMemberMutation} from '../api';

const ROLES: MemberRole[] = ['teacher', 'admin'];
const schema = object({email: createEmailSchema()});

export function InviteForm({school}: {school: ProfileCard}) {
  const {t} = useTranslation(['team', 'common', 'errors']);
  const isOnline = useIsOnline();
  const showToast = useToast();
  const runGuardedAction = useGuardedAction();
  const [inviteMember] = useInviteMemberMutation();
  const [role, setRole] = useState<MemberRole>('teacher');
  const form = useForm({resolver: yupResolver(schema), defaultValues: {email: ''}});
  const {isDirty, isSubmitting} = form.formState;
  useDiscardGuard(isDirty);

  function showError(error: unknown) {
    const message = hasErrorCode(error, 'validation_failed')
      ? t('errors:field.email')
      : getErrorMessage(error);
    form.setError('email', {message}, {shouldFocus: true});
  }

  async function sendInvitation(email: string) {
    const {status} = await inviteMember({schoolId: school.id, body: {email, role}}).unwrap();
    showToast({message: t(`invite.done.${status}`), icon: mdiCheck});
    form.reset();
    // Admin rights are chosen for each invitee, never carried over from the previous one.
    setRole('teacher');
  }

  const submitForm = form.handleSubmit(({email}) =>
    runGuardedAction(() => sendInvitation(email), {onError: showError}),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ProfileAvatar profile={school} />
        <View style={styles.headingText}>
          <Text role="heading" aria-level={2} variant="cardTitle" numberOfLines={2}>
            {school.name}
          </Text>
          <Text variant="secondary">{t('invite.subtitle')}</Text>
        </View>
      </View>
      <EmailField
        control={form.control}
        autoComplete="off"
        onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
      />
      <FormField label={t('invite.role')} hint={t(`roleDescription.${role}`)}>
        <SegmentedControl
          label={t('invite.role')}
          options={ROLES.map(value => ({value, label: t(`common:memberRole.${value}`)}))}
          value={role}
          onChange={setRole}
        />
      </FormField>
      <Button
        label={t('invite.submit')}
        icon={mdiAccountPlusOutline}
        isLoading={isSubmitting}
        isDimmed={!isOnline}
        onPress={submitForm}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  headingText: {flex: 1},
});
