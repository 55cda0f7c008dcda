import {render, screen, userEvent} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {pressButton} from '../../test/press';
import {FormTextField} from '../forms/FormTextField';
import {ThemeProvider} from '../theme/ThemeProvider';
import {Button} from './Button';
import {SearchField} from './SearchField';
import {TextField} from './TextField';

const renderOptions = {wrapper: ThemeProvider};

function NameForm({errors, onSubmit}) {
  const {control, handleSubmit} = useForm({defaultValues: {name: ''}, errors});

  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <Button label="Save" onPress={handleSubmit(values => onSubmit(values))} />
    </>
  );
}

it('submits the text typed into a FormTextField', async () => {
  const onSubmit = jest.fn();
  render(<NameForm onSubmit={onSubmit} />, renderOptions);

  await userEvent.type(screen.getByLabelText('Name'), 'Ana');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({name: 'Ana'});
});

it('shows the form error of a FormTextField', async () => {
  render(<NameForm errors={{name: {message: 'Enter a name.'}}} />, renderOptions);

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
});

it('counts an emoji as one character', () => {
  render(<TextField label="Message" value="Hi 💃" characterLimit={500} />, renderOptions);

  expect(screen.getByText('4 / 500')).toBeVisible();
});

it('clears a SearchField', async () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search" value="salsa" onChangeText={onChangeText} />, renderOptions);

  await pressButton('Clear');

  expect(onChangeText).toHaveBeenCalledWith('');
});
