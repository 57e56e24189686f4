import { renderHook } from '@testing-library/react-native';
import { useModalLock } from './useModalLock';

const renderLock = (onRefuse = jest.fn()) =>
  renderHook(() => useModalLock(onRefuse));

test('a second dialog is refused while the first is open', () => {
  const onRefuse = jest.fn();
  const first = renderLock();

  const second = renderLock(onRefuse);

  expect([first.result.current, second.result.current]).toEqual([true, false]);
  expect(onRefuse).toHaveBeenCalledTimes(1);
});

test('closing a dialog releases the lock', () => {
  renderLock().unmount();

  expect(renderLock().result.current).toBe(true);
});

test('closing a refused dialog does not release the lock', () => {
  renderLock();
  renderLock().unmount();

  expect(renderLock().result.current).toBe(false);
});
