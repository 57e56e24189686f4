import { StyleSheet } from 'react-native';
import { Illustration } from '../shared/Illustration';
import { StageView } from './StageView';

/** The illustration `id` on `frame`. It takes no touches; `style` may be animated. */
export function StageImage({ id, frame, style, ...imageProps }) {
  return (
    <StageView frame={frame} style={[styles.image, style]}>
      <Illustration id={id} size="100%" {...imageProps} />
    </StageView>
  );
}

const styles = StyleSheet.create({
  image: { pointerEvents: 'none' },
});
