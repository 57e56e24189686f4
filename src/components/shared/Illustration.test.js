import { render, screen } from '@testing-library/react-native';
import { COLORS } from '../../config/theme';
import { Illustration } from './Illustration';

test('removing the tint replaces the native image', () => {
  render(<Illustration testID="cat" id="cat" tintColor={COLORS.textPrimary} />);
  const tintedImage = screen.getByTestId('cat');

  screen.rerender(<Illustration testID="cat" id="cat" />);

  expect(Object.is(screen.getByTestId('cat'), tintedImage)).toBe(false);
});
