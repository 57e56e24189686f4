import { useServices } from '../../hooks/useServices';

/** A view with a linear gradient: `colors`, and optionally `start` and `end` points from 0 to 1. */
export function Gradient(props) {
  const { GradientView } = useServices();
  return <GradientView {...props} />;
}
