/** The timing of every press. It starts half-way, so that the first frame already shows it. */
export const PRESS_TIMING = {
  duration: 80,
  easing: time => {
    'worklet';
    return (1 + time) / 2;
  },
};
