import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components/TextField';
import {countCharacters} from '../../../utils/text';

const MAX_COMMENT_LENGTH = 1000;

export function isCommentTooLong(comment: string): boolean {
  return countCharacters(comment) > MAX_COMMENT_LENGTH;
}

interface Props {
  initialValue: string;
  onChange: (comment: string) => void;
}

/** Holds its own text, as ModalSheet requires of a text field. */
export function CommentField({initialValue, onChange}: Props) {
  const {t} = useTranslation(['moderation', 'errors']);
  const [comment, setComment] = useState(initialValue);

  function changeComment(text: string) {
    setComment(text);
    onChange(text);
  }

  return (
    <TextField
      multiline
      label={t('report.comment')}
      hint={t('report.confidentiality')}
      error={
        isCommentTooLong(comment)
          ? t('errors:field.too_long', {count: MAX_COMMENT_LENGTH})
          : undefined
      }
      characterLimit={MAX_COMMENT_LENGTH}
      value={comment}
      onChangeText={changeComment}
    />
  );
}
