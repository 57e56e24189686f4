import Svg, { G, Path } from 'react-native-svg';
import { CRAYON_COLORS } from '../../config/crayonColors';
import { COLORS } from '../../config/theme';

const BODY =
  'M-13-12q0-3 3-3l6-13q4-5 8 0l6 13q3 0 3 3v36q0 5-5 5H-8q-5 0-5-5Z';
const WRAPPER_LINES = 'M-10-15h20M-13-6q4-3 9 0t8 0 9 0M-13 21q4-3 9 0t8 0 9 0';

/** A chubby crayon of the colour `id`. */
export function Crayon({ id, size }) {
  return (
    <Svg width={size} height={size} viewBox="-30 -30 60 60">
      <G
        transform="rotate(28)"
        fill="none"
        stroke={COLORS.textPrimary}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={BODY} fill={CRAYON_COLORS[id]} strokeWidth={2.2} />
        <Path d={WRAPPER_LINES} strokeWidth={1.4} />
        <Path
          d="M-7 1v12"
          stroke={COLORS.surface}
          strokeWidth={3}
          opacity={0.6}
        />
      </G>
    </Svg>
  );
}
