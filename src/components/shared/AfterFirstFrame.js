import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';

/** Mounts `children` just after the first frame. It is for what cannot be seen when a screen opens. */
export function AfterFirstFrame({ children }) {
  return useIsFirstFrame() ? null : children;
}
