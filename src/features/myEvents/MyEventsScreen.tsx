import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MyEventsPeriod} from '../../api/schema';
import {Screen} from '../../components/Screen';
import {ScreenContent} from '../../components/ScreenContent';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {ScreenTitle} from '../../components/ScreenTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SignedInOnly} from '../../components/SignedInOnly';
import {SignInPrompt} from '../../components/SignInPrompt';
import {spacing} from '../../theme/tokens';
import {SubscriptionButton} from '../calendar/SubscriptionButton';
import {MyEventList} from './components/MyEventList';

const PERIODS = ['upcoming', 'past'] as const;

export function MyEventsScreen() {
  const {t} = useTranslation(['myEvents', 'common', 'navigation']);
  const [period, setPeriod] = useState<MyEventsPeriod>('upcoming');

  const signInPrompt = (
    <ScreenScrollView>
      <SignInPrompt title={t('signedOut.title')} description={t('signedOut.description')} />
    </ScreenScrollView>
  );

  return (
    <Screen>
      <ScreenTitle title={t('navigation:screen.MyEvents')} actions={<SubscriptionButton />} />
      <SignedInOnly fallback={signInPrompt}>
        <ScreenContent>
          <SegmentedControl
            label={t('period')}
            options={PERIODS.map(value => ({value, label: t(`common:${value}`)}))}
            value={period}
            onChange={setPeriod}
            style={styles.periods}
          />
        </ScreenContent>
        <MyEventList key={period} period={period} />
      </SignedInOnly>
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: {maxWidth: 420, marginBottom: spacing.sm},
});
