import { moveToSlot } from './slots';

test('a card from the tray sends the card that it replaces to the tray', () => {
  expect(moveToSlot(['a', null], 'b', 0)).toEqual(['b', null]);
});

test('a card from another slot swaps with the card that it replaces', () => {
  expect(moveToSlot(['a', 'b', 'c'], 'c', 0)).toEqual(['c', 'b', 'a']);
});

test('a card dropped outside every slot empties its slot', () => {
  expect(moveToSlot(['a', 'b'], 'a', null)).toEqual([null, 'b']);
});
