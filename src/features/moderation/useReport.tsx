import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetAction} from '../../components/ActionSheet';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {mdiFlagOutline} from '../../theme/icons.generated';
import {ReportSheet, type ReportTarget} from './components/ReportSheet';

/** Returns the Report menu action. Render `reportSheet` beside the menu. */
export function useReport(target: ReportTarget) {
  const {t} = useTranslation('moderation');
  const runGuardedAction = useGuardedAction();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(target.type === 'event' ? 'report.event' : 'report.profile');

  const reportAction: SheetAction = {
    label,
    icon: mdiFlagOutline,
    onPress: () => runGuardedAction(() => setIsOpen(true)),
  };
  const reportSheet = (
    <ReportSheet
      key={target.id}
      title={label}
      target={target}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    />
  );
  return {reportAction, reportSheet};
}
