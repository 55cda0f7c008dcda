import {buildList} from '../../test/builders';
import {flattenPages, infiniteQueryOptions} from './pagination';

it('lists an item once when it is on two pages', () => {
  const pages = [buildList([{id: 'a'}, {id: 'b'}]), buildList([{id: 'b'}, {id: 'c'}])];

  expect(flattenPages({pages})).toEqual([{id: 'a'}, {id: 'b'}, {id: 'c'}]);
});

it.each([
  [1, true, 2],
  [1, false, undefined],
  [500, true, undefined],
])('follows page %i with hasMore %s by page %s', (pageNumber, hasMore, expected) => {
  expect(infiniteQueryOptions.getNextPageParam({hasMore}, [], pageNumber)).toBe(expected);
});
