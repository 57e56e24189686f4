import { StyleSheet, View } from 'react-native';
import { Backdrop } from '../../../components/shared/Backdrop';
import { Illustration } from '../../../components/shared/Illustration';
import { getFrameStyle } from '../../../components/stage/StageContext';
import { getSticker } from '../../../content/stickers';
import { SCENE_FRAME, getPlacementFrame } from '../layout';

/** A picture of `scene` with its `placements`, `width` points wide. */
export function ScenePreview({ scene, placements, width }) {
  const scale = width / SCENE_FRAME.width;
  const getStickerStyle = placement =>
    getFrameStyle(
      getPlacementFrame({
        x: placement.x - SCENE_FRAME.x,
        y: placement.y - SCENE_FRAME.y,
      }),
      scale,
    );
  return (
    <View
      style={[styles.preview, { width, height: SCENE_FRAME.height * scale }]}
    >
      <Backdrop id={scene.illustration} />
      {placements.map(placement => (
        <Illustration
          key={placement.id}
          id={getSticker(placement.stickerId).illustration}
          style={getStickerStyle(placement)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderRadius: 20 },
});
