import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StepIndicator} from '../../../components/StepIndicator';
import {Text} from '../../../components/Text';
import type {EventValues} from '../form/eventValues';
import {steps} from '../form/stepFields';
import type {EditorSteps} from '../useEditorSteps';

interface Props {
  editorSteps: EditorSteps;
  isDraft: boolean;
}

export function StepHeader({editorSteps: {step, index, headingRef, openStep}, isDraft}: Props) {
  const {t} = useTranslation('eventEditor');
  const city = useWatch<EventValues, 'city'>({name: 'city'});
  const heading = step === 'review' && !isDraft ? 'published' : step;

  return (
    <>
      <StepIndicator
        labels={steps.map(name => t(`steps.${name}`))}
        currentIndex={index}
        lastEnabledIndex={steps.length - 1}
        onSelect={selectedIndex => openStep(steps[selectedIndex] ?? step)}
      />
      <View ref={headingRef} tabIndex={-1} aria-live="polite" style={styles.heading}>
        <Text role="heading" aria-level={2} variant="sheetTitle">
          {t(`headings.${heading}.title`)}
        </Text>
        <Text variant="secondary">{t(`headings.${heading}.subtitle`, {city: city?.name})}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {outlineStyle: 'solid', outlineWidth: 0},
});
