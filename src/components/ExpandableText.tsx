import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {mdiChevronDown, mdiChevronUp} from '../theme/icons.generated';
import {useIsDesktop} from '../theme/useIsDesktop';
import {Button} from './Button';
import {Text} from './Text';

const EXCERPT_LINE_COUNT = 8;
const PHONE_EXCERPT_LENGTH = 280;
const DESKTOP_EXCERPT_LENGTH = 700;
const MIN_HIDDEN_LENGTH = 60;
const LAST_WORD_PATTERN = /\s+\S*$/;

/** Returns `text` itself when an excerpt would hide too little to be worth a button. */
function createExcerpt(text: string, maxLength: number): string {
  const excerpt = text.slice(0, maxLength).split('\n', EXCERPT_LINE_COUNT).join('\n');
  return text.length - excerpt.length < MIN_HIDDEN_LENGTH
    ? text
    : `${excerpt.replace(LAST_WORD_PATTERN, '')}…`;
}

export function ExpandableText({text}: {text: string}) {
  const {t} = useTranslation('components');
  const [isExpanded, setIsExpanded] = useState(false);
  const maxLength = useIsDesktop() ? DESKTOP_EXCERPT_LENGTH : PHONE_EXCERPT_LENGTH;
  const excerpt = createExcerpt(text, maxLength);

  return (
    <View>
      <Text selectable tone="secondary">
        {isExpanded ? text : excerpt}
      </Text>
      {excerpt !== text && (
        <Button
          variant="link"
          label={t(isExpanded ? 'showLess' : 'showMore')}
          trailingIcon={isExpanded ? mdiChevronUp : mdiChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start'},
});
