import { useMemo } from 'react';
import { View } from 'react-native';
import { STAGE_HEIGHT, STAGE_WIDTH } from '../../config/constants';
import { StageContext } from './StageContext';

/** A canvas of STAGE_WIDTH by STAGE_HEIGHT units, on which children are placed by frame. */
export function Stage({ scale, isRevealed = true, style, ...viewProps }) {
  const stage = useMemo(() => ({ scale, isRevealed }), [scale, isRevealed]);
  const size = { width: STAGE_WIDTH * scale, height: STAGE_HEIGHT * scale };
  return (
    <StageContext value={stage}>
      {/* If Fabric flattened it, the children's zIndex would apply to the whole
          screen, and a change of pointerEvents would reattach them all. */}
      <View collapsable={false} style={[size, style]} {...viewProps} />
    </StageContext>
  );
}
