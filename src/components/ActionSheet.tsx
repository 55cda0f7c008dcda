import type {Action} from './Button';
import {ListGroup} from './ListGroup';
import {ListRow} from './ListRow';
import {ModalSheet, type ModalSheetProps} from './ModalSheet';

export interface SheetAction extends Action {
  icon?: string;
  subtitle?: string;
  isDanger?: boolean;
}

interface Props extends Pick<ModalSheetProps, 'title' | 'subtitle' | 'isOpen' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu that closes when one of its actions is pressed. */
export function ActionSheet({actions, ...sheetProps}: Props) {
  function runAction(onPress: () => void) {
    // A second press can arrive during the exit animation.
    if (sheetProps.isOpen) {
      sheetProps.onClose();
      onPress();
    }
  }

  return (
    <ModalSheet {...sheetProps}>
      <ListGroup>
        {actions.map(({label, onPress, ...rowProps}) => (
          <ListRow key={label} {...rowProps} title={label} onPress={() => runAction(onPress)} />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
