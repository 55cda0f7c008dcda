import {styleCatalog} from '../../../test/builders';
import {EMPTY_FILTERS} from './searchFilters';
import {normalizeParams, parseFilters, serializeFilters} from './searchParams';

const parseLink = params => parseFilters(normalizeParams(params), styleCatalog, null);

it('parses the filters that it serialized', () => {
  const filters = {
    styles: ['salsa', 'balboa'],
    area: {origin: {kind: 'city', name: 'São Paulo', lat: -23.55, lng: -46.63}, radiusKm: 10},
    date: {startDate: '2027-07-09', endDate: '2027-07-12'},
    types: ['social', 'class'],
    levels: ['beginner'],
    teacherIds: ['teacher-1'],
    roles: ['DJ'],
  };

  expect(parseLink(serializeFilters(filters))).toEqual(filters);
});

it('keeps the position of the device out of the link', () => {
  const area = {origin: {kind: 'device', lat: 46.051, lng: 14.505}, radiusKm: 5};

  expect(serializeFilters({...EMPTY_FILTERS, area})).toEqual({near: 'me', radius: '5'});
});

it('reads a repeated parameter as a list', () => {
  expect(parseLink({style: ['salsa', 'balboa', 'salsa']}).styles).toEqual(['salsa', 'balboa']);
});

it.each([
  {style: 'unknown'},
  {style: null},
  {type: 'party'},
  {radius: '7'},
  {date: 'tomorrow'},
  {date: '2027-02-30..2027-03-01'},
  {date: '2027-07-12..2027-07-09'},
  {city: 'Ljubljana', near: '46.05'},
  {city: 'Ljubljana', near: '91,14.5'},
])('ignores %j', params => {
  expect(parseLink(params)).toEqual(EMPTY_FILTERS);
});
