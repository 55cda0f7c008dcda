import {useNavigation} from '@react-navigation/native';
import {pressButton} from '../../test/press';
import {renderWithProviders} from '../../test/renderWithProviders';
import {Button} from '../components/Button';
import {useDiscardGuard} from './useDiscardGuard';

function Form({isDirty}) {
  const navigation = useNavigation();
  const {allowLeaving} = useDiscardGuard(isDirty);

  function saveForm() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveForm} />
    </>
  );
}

it.each([
  ['leaves an unchanged form at once', false, ['Back'], 'Previous'],
  ['stays when the user keeps editing', true, ['Back', 'Keep editing'], 'Subject'],
  ['leaves when the user discards', true, ['Back', 'Discard'], 'Previous'],
  ['leaves without asking after a save', true, ['Save'], 'Previous'],
])('%s', async (_description, isDirty, buttonNames, expectedRoute) => {
  const {navigation} = await renderWithProviders(<Form isDirty={isDirty} />);

  for (const name of buttonNames) {
    await pressButton(name);
  }

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});
