import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, Image, Path } from 'react-native-svg';
import { ILLUSTRATION_LOADERS } from '../../assets/illustrationManifest';
import { COLORS } from '../../config/theme';
import { BOARD } from './jigsawLayout';

/** The part of `illustration` inside the outline of `piece`. It fills its parent. */
export const PieceImage = memo(function ClippedPicture({
  piece,
  illustration,
  edgeWidth,
}) {
  const clipId = useId();
  const { x, y, width, height } = piece.bounds;
  return (
    <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={piece.outline} />
        </ClipPath>
      </Defs>
      <Image
        {...BOARD}
        href={ILLUSTRATION_LOADERS[illustration]()}
        clipPath={`url(#${clipId})`}
      />
      <Path
        d={piece.outline}
        fill="none"
        stroke={COLORS.textPrimary}
        strokeWidth={edgeWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
