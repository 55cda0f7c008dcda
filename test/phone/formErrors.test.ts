import {ScrollView, View} from 'react-native';
import {buildProfile} from '../builders';
import {renderNewEvent} from '../editors';
import {fillField} from '../fillField';
import {pressButtonAndWait} from '../press';

it('scrolls to an invalid picker and its label', async () => {
  jest.spyOn(ScrollView.prototype, 'getInnerViewRef').mockReturnValue({});
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_ancestor, onMeasure) => onMeasure(0, 900));
  await renderNewEvent({'GET /schools/:id': buildProfile({canEdit: true, styles: []})});
  await fillField('Title', 'Salsa night');

  await pressButtonAndWait(/^Next/);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 852, animated: false});
});
