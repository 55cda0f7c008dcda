import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {DanceRole, EventDetail} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {OptionCards} from '../../../components/OptionCards';
import {FormTextField} from '../../../forms/FormTextField';
import {useFormatters} from '../../../i18n/formatters';
import {useFollowingOccurrences} from '../../events/useOccurrences';
import type {RegistrationFormValues} from '../registrationFormSchema';
import {getAllowedRoles, getWaitlistReason} from '../registrationState';
import {STATUS_APPEARANCES} from '../statusAppearances';

interface Props {
  event: EventDetail;
  control: Control<RegistrationFormValues>;
}

function ScopeField({event, control}: Props) {
  const {t} = useTranslation('registrations');
  const {formatDate} = useFormatters();
  const {field} = useController({control, name: 'scope'});
  const followingCount = useFollowingOccurrences(event).length;

  if (followingCount === 0) {
    return null;
  }
  return (
    <OptionCards
      label={t('form.scope')}
      options={[
        {value: 'this', label: t('scope.this'), description: formatDate(event.startAt)},
        {
          value: 'following',
          label: t('scope.following'),
          description: t('dateCount', {count: followingCount + 1}),
        },
      ]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function RoleField({event, control}: Props) {
  const {t} = useTranslation(['registrations', 'common']);
  const {field, fieldState} = useController({control, name: 'danceRole'});
  const descriptions: Record<DanceRole, string> = {
    leader: t('goingCount', {count: event.counts.leaderCount}),
    follower: t('goingCount', {count: event.counts.followerCount}),
    none: t('form.noRole'),
  };

  return (
    <OptionCards
      label={t('form.role')}
      options={getAllowedRoles(event).map(role => ({
        value: role,
        label: t(`common:danceRole.${role}`),
        description: descriptions[role],
      }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

function WaitlistNotice({event, control}: Props) {
  const {t} = useTranslation('registrations');
  const {formatDate} = useFormatters();
  const [scope, danceRole] = useWatch({control, name: ['scope', 'danceRole']});
  const reason = getWaitlistReason(event, danceRole);

  if (!reason) {
    return null;
  }
  return (
    <Banner
      {...STATUS_APPEARANCES.waitlisted}
      // Only this occurrence is known to have a waitlist.
      title={scope === 'following' ? formatDate(event.startAt) : undefined}
      message={t(`waitlistReason.${reason}`)}
    />
  );
}

export function RegistrationFields({event, control}: Props) {
  const {t} = useTranslation('registrations');

  return (
    <>
      <ScopeField event={event} control={control} />
      <FormTextField
        control={control}
        name="attendeeName"
        label={t('form.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {event.roleRequired && <RoleField event={event} control={control} />}
      <WaitlistNotice event={event} control={control} />
      <FormTextField
        control={control}
        name="partnerName"
        label={t('form.partner')}
        placeholder={t('form.partnerPlaceholder')}
        hint={t('form.partnerHint')}
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
