import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import type {ReportReason, TargetType} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {ModalSheet} from '../../../components/ModalSheet';
import {useToast} from '../../../components/useToast';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {mdiCheck} from '../../../theme/icons.generated';
import {useCreateReportMutation} from '../api';
import {CommentField, isCommentTooLong} from './CommentField';
import {ReasonField} from './ReasonField';

export interface ReportTarget {
  type: TargetType;
  id: string;
  name: string;
}

interface Draft {
  /** Changes with every edit, so that the server ignores only an exact retry. */
  id?: string;
  reason?: ReportReason;
  comment: string;
}

const EMPTY_DRAFT: Draft = {comment: ''};

interface Props {
  title: string;
  target: ReportTarget;
  isOpen: boolean;
  onClose: () => void;
}

/** Uses no form library, because Event detail loads it. Dismissing it keeps the draft. */
export function ReportSheet({target, ...sheetProps}: Props) {
  const {t} = useTranslation('moderation');
  const isOnline = useIsOnline();
  const runGuardedAction = useGuardedAction();
  const showToast = useToast();
  const [createReport, {isLoading}] = useCreateReportMutation();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const {reason, comment} = draft;

  function updateDraft(change: Partial<Draft>) {
    const id = generateUuid();
    setDraft(previous => ({...previous, ...change, id}));
  }

  async function sendReport() {
    if (reason) {
      await createReport({...draft, reason, targetType: target.type, targetId: target.id}).unwrap();
      sheetProps.onClose();
      setDraft(EMPTY_DRAFT);
      showToast({message: t('report.sent'), icon: mdiCheck});
    }
  }

  return (
    <ModalSheet
      {...sheetProps}
      subtitle={target.name}
      footer={
        <Button
          label={t('report.send')}
          isDisabled={!reason || isCommentTooLong(comment)}
          isDimmed={!isOnline}
          isLoading={isLoading}
          onPress={() => runGuardedAction(sendReport)}
        />
      }
    >
      <ReasonField value={reason} onChange={value => updateDraft({reason: value})} />
      <CommentField initialValue={comment} onChange={value => updateDraft({comment: value})} />
    </ModalSheet>
  );
}
