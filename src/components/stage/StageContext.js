import { createContext, useContext } from 'react';

export const StageContext = createContext({ scale: 1, isRevealed: true });

/**
 * `scale` is points per stage unit. `isRevealed` is false while the prompt is
 * still being spoken and the answers are hidden.
 */
export function useStage() {
  return useContext(StageContext);
}

/** Returns the style that places a view on `frame`, given in stage units. */
export function getFrameStyle({ x, y, width, height }, scale) {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}
