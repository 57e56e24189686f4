import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';

/** Mounts `children` just after the first frame. It is for what is hidden, or low on the page, when a screen opens. */
export function AfterFirstFrame({ children }) {
  return useIsFirstFrame() ? null : children;
}
