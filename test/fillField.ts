import {fireEvent, screen} from '@testing-library/react-native';
import {advanceClock} from './clock';

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceClock(0);
}
