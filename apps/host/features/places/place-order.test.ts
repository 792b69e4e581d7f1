import { mergeFilteredOrder } from './place-order';

test('hidden items keep their indexes', () => {
  const orderedIds = mergeFilteredOrder(['a', 'x', 'b', 'y', 'c'], ['c', 'a', 'b']);

  expect(orderedIds).toEqual(['c', 'x', 'a', 'y', 'b']);
});

test('without a filter the result is the new order', () => {
  expect(mergeFilteredOrder(['a', 'b', 'c'], ['b', 'c', 'a'])).toEqual(['b', 'c', 'a']);
});
