import {buildEventDetail} from '../../../../test/builders';
import {toEventValues} from './eventValues';
import {mergeValues} from './mergeValues';

const base = toEventValues(buildEventDetail());
const mergeChanges = (mine, theirs) => mergeValues(base, {...base, ...mine}, {...base, ...theirs});

it('combines changes to different fields', () => {
  expect(mergeChanges({title: 'Mine'}, {priceText: '9 €'}).values).toMatchObject({
    title: 'Mine',
    priceText: '9 €',
  });
});

it('reports no conflict when both made the same change', () => {
  expect(mergeChanges({title: 'Same'}, {title: 'Same'}).conflictingGroups).toEqual([]);
});

it('reports my start and their end as one conflict', () => {
  const merge = mergeChanges({startAt: '2027-01-10T13:00'}, {endAt: '2027-01-10T12:00'});

  expect(merge).toMatchObject({conflictingGroups: ['time'], values: {endAt: base.endAt}});
});

it('does not report a renamed host as a change', () => {
  expect(mergeChanges({}, {host: {...base.host, name: 'Renamed'}}).adoptedGroups).toEqual([]);
});
