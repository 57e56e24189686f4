import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import { RaisedButton } from '../../../components/shared/RaisedButton';
import { COLORS } from '../../../config/theme';
import {
  countEarnedCopies,
  countSpareCopies,
  listScenePlacements,
} from '../../../domain/stickers';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { selectAlbum } from '../../../state/stickersSlice';
import { ScenePreview } from './ScenePreview';

const PADDING = 7;

/** A scene in the album. A sticker on its corner shows that one is waiting to be placed. */
export function SceneTile({ scene, width, onPress }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const album = useSelector(selectAlbum);
  const { stickers } = scene;
  const spare = stickers.findLast(({ id }) => countSpareCopies(album, id) > 0);
  const earned = stickers.filter(({ id }) => countEarnedCopies(album, id) > 0);
  const title = getText(scene.title);
  const caption = t('stickers.collected', {
    earned: earned.length,
    total: stickers.length,
  });
  return (
    <RaisedButton
      testID={`scene-${scene.id}`}
      label={`${title}, ${caption}`}
      radius={26}
      style={{ width }}
      faceStyle={styles.face}
      overlay={
        spare && (
          <Illustration
            id={spare.illustration}
            size={width * 0.44}
            style={styles.spare}
          />
        )
      }
      onPress={onPress}
    >
      <ScenePreview
        scene={scene}
        placements={listScenePlacements(album, scene.id)}
        width={width - 2 * PADDING}
      />
      <AppText isBold size={width * 0.11} align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText size={width * 0.1} color={COLORS.textSecondary}>
        {caption}
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'flex-start', padding: PADDING },
  title: { marginTop: 6 },
  spare: {
    position: 'absolute',
    top: -16,
    right: -14,
    transform: [{ rotate: '10deg' }],
  },
});
