import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';

interface Props {
  title: string;
  headline: string;
  introduction: string;
  children: ReactNode;
}

export function LegalPage({title, headline, introduction, children}: Props) {
  const navigation = useNavigation();

  return (
    <Screen width="narrow">
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Text variant="sheetTitle">{headline}</Text>
          <Text tone="secondary">{introduction}</Text>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: spacing.sm, paddingVertical: spacing.sm},
});
