import {render, screen, userEvent} from '@testing-library/react-native';
import {pressButton, pressControl} from '../../test/press';
import {ThemeProvider} from '../theme/ThemeProvider';
import {Button} from './Button';
import {CheckboxRow} from './CheckboxRow';
import {Chip} from './Chip';
import {OptionCards} from './OptionCards';
import {SegmentedControl} from './SegmentedControl';
import {StepIndicator} from './StepIndicator';
import {SwitchRow} from './SwitchRow';

function renderControl(element) {
  render(element, {wrapper: ThemeProvider});
}

describe('Button', () => {
  it.each(['isLoading', 'isDisabled'])('ignores a press when %s is set', async propName => {
    const onPress = jest.fn();
    renderControl(<Button label="Register" onPress={onPress} {...{[propName]: true}} />);

    await pressButton('Register');

    expect(onPress).not.toHaveBeenCalled();
  });

  it('stays pressable when dimmed', async () => {
    const onPress = jest.fn();
    renderControl(<Button label="Register" onPress={onPress} isDimmed />);

    await pressButton('Register');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('Chip', () => {
  it('exposes its selected state', () => {
    renderControl(<Chip label="Salsa" isSelected onPress={jest.fn()} />);

    expect(screen.getByRole('checkbox', {name: 'Salsa'})).toBeChecked();
  });

  it('names the removal when it is removable', () => {
    renderControl(<Chip label="Salsa" isRemovable onPress={jest.fn()} />);

    expect(screen.getByRole('button', {name: 'Remove Salsa'})).toBeVisible();
  });
});

describe.each([
  ['SegmentedControl', SegmentedControl],
  ['OptionCards', OptionCards],
])('%s', (_name, RadioGroup) => {
  const options = [
    {value: 'leader', label: 'Leader'},
    {value: 'follower', label: 'Follower'},
  ];

  it('marks only the selected option as checked', () => {
    renderControl(
      <RadioGroup label="Role" options={options} value="follower" onChange={jest.fn()} />,
    );

    expect(screen.getByRole('radio', {checked: true})).toHaveTextContent('Follower');
  });

  it('reports the value of the pressed option', async () => {
    const onChange = jest.fn();
    renderControl(<RadioGroup label="Role" options={options} value={null} onChange={onChange} />);

    await pressControl('radio', 'Leader');

    expect(onChange).toHaveBeenCalledWith('leader');
  });
});

it('turns a checked SwitchRow off', async () => {
  const onChange = jest.fn();
  renderControl(<SwitchRow title="Event changes" value onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', {name: 'Event changes', checked: true}));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('checks an unchecked CheckboxRow', async () => {
  const onChange = jest.fn();
  renderControl(<CheckboxRow label="I agree" value={false} onChange={onChange} />);

  await userEvent.press(screen.getByRole('checkbox', {name: 'I agree', checked: false}));

  expect(onChange).toHaveBeenCalledWith(true);
});

it('disables the steps of a StepIndicator after the current one', () => {
  renderControl(
    <StepIndicator labels={['Basics', 'Where', 'When']} currentIndex={1} onSelect={jest.fn()} />,
  );

  expect(screen.getByRole('tab', {disabled: true})).toHaveAccessibleName('Step 3 of 3: When');
});
