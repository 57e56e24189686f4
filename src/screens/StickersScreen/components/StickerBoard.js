import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ChildScreenLayout } from '../../../components/shared/ChildScreenLayout';
import { Illustration } from '../../../components/shared/Illustration';
import { DraggablePiece } from '../../../components/stage/DraggablePiece';
import { GuideHand } from '../../../components/stage/GuideHand';
import { Stage } from '../../../components/stage/Stage';
import { STAGE_WIDTH } from '../../../config/constants';
import { STICKER_SPEECH, getSticker } from '../../../content/stickers';
import {
  countSpareCopies,
  listScenePlacements,
} from '../../../domain/stickers';
import { useSpeechOnFocus } from '../../../hooks/useAudio';
import { useLayout } from '../../../hooks/useLayout';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { selectAlbum } from '../../../state/stickersSlice';
import { getFrameCenter } from '../../../utils/frames';
import { useStickerBoard } from '../hooks/useStickerBoard';
import {
  BOARD_HEIGHT,
  SCENE_FRAME,
  SLOT_FRAMES,
  getPlacementFrame,
} from '../layout';
import { SceneSurface } from './SceneSurface';
import { StickerName } from './StickerName';
import { StickerSheet } from './StickerSheet';

const HEADER_HEIGHT = 72;

function useBoardScale() {
  const { width, safeHeight, uiScale, isCompact } = useLayout();
  const height = safeHeight - (HEADER_HEIGHT + (isCompact ? 0 : 24)) * uiScale;
  return Math.min(width / STAGE_WIDTH, height / BOARD_HEIGHT);
}

/** One scene, the stickers on it, and its sheet. */
export function StickerBoard({ scene }) {
  const { t } = useTranslation();
  const { getText, getSubtitle } = useLocalizedText();
  const scale = useBoardScale();
  const album = useSelector(selectAlbum);
  const board = useStickerBoard(scene.id);
  const placements = listScenePlacements(album, scene.id);
  const spareIndex = scene.stickers.findIndex(
    ({ id }) => countSpareCopies(album, id) > 0,
  );
  const hasSpare = spareIndex >= 0;
  const isEmpty = !hasSpare && placements.length === 0;

  useSpeechOnFocus([
    scene.titleAudio,
    hasSpare && STICKER_SPEECH.howToPlace,
    isEmpty && STICKER_SPEECH.howToEarn,
  ]);

  const headerProps = board.namedStickerId
    ? { headerCenter: <StickerName stickerId={board.namedStickerId} /> }
    : { title: getText(scene.title), subtitle: getSubtitle(scene.title) };

  return (
    <ChildScreenLayout
      testID="sticker-board"
      backdrop="backdrop_art_room"
      {...headerProps}
    >
      <View style={styles.area}>
        <Stage scale={scale} style={{ height: BOARD_HEIGHT * scale }}>
          <SceneSurface
            scene={scene}
            message={isEmpty ? t('stickers.howToEarn') : null}
            onPress={board.pressScene}
          />
          <StickerSheet stickers={scene.stickers} board={board} />
          {placements.map(placement => {
            const { label, illustration } = getSticker(placement.stickerId);
            return (
              <DraggablePiece
                key={placement.id}
                testID={`placed-sticker-${placement.stickerId}`}
                label={getText(label)}
                frame={getPlacementFrame(placement)}
                isSelected={board.isSelected(placement)}
                onPress={() => board.pressPiece(placement)}
                onDrop={point => board.dropPiece(placement, point)}
              >
                <Illustration id={illustration} size="100%" />
              </DraggablePiece>
            );
          })}
          {hasSpare && album.placements.length === 0 && (
            <GuideHand
              points={[SLOT_FRAMES[spareIndex], SCENE_FRAME].map(
                getFrameCenter,
              )}
            />
          )}
        </Stage>
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
