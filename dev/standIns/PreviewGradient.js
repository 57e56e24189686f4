import { View } from 'react-native';

/** Stands in for react-native-linear-gradient, which has no browser build. */
export function PreviewGradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  children,
}) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angle}rad, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage }]}>{children}</View>;
}
