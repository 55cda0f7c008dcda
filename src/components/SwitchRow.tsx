import {ListRow} from './ListRow';
import {Switch} from './Switch';

interface Props {
  title: string;
  subtitle?: string;
  icon?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row of a ListGroup. */
export function SwitchRow({value, onChange, ...rowProps}: Props) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Switch isOn={value} />}
    />
  );
}
