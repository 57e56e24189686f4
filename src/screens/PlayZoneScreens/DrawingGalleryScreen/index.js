import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtTile } from '../../../components/art/ArtTile';
import { DrawingPicture } from '../../../components/art/DrawingPicture';
import { DrawingReadError } from '../../../components/art/DrawingReadError';
import { ToyMenu } from '../../../components/art/ToyMenu';
import {
  useDrawingIds,
  useDrawings,
} from '../../../components/art/useDrawings';
import { Badge } from '../../../components/shared/Badge';
import { IconButton } from '../../../components/shared/IconButton';
import { Illustration } from '../../../components/shared/Illustration';
import { TileGrid } from '../../../components/shared/TileGrid';
import { ROUTES } from '../../../config/routeNames';
import { TONES, TOUCH_TARGETS } from '../../../config/theme';
import { DRAWING_TOY } from '../../../content/playZone/artToys';
import { EFFECTS } from '../../../content/sounds';
import { MAXIMUM_DRAWING_COUNT } from '../../../domain/drawing';
import { useAudio } from '../../../hooks/useAudio';
import { useLayout } from '../../../hooks/useLayout';
import { DiscardDialog } from './components/DiscardDialog';
import { EmptyGallery } from './components/EmptyGallery';
import { GalleryNotice } from './components/GalleryNotice';
import { GalleryTile } from './components/GalleryTile';

const { speech } = DRAWING_TOY;

function getNoticeKey({ isFull, isPickingDiscard }) {
  if (isPickingDiscard) {
    return 'pickToDiscard';
  }
  return isFull ? 'galleryFull' : null;
}

export function DrawingGalleryScreen({ navigation }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  const { playEffect, speakClips } = useAudio();
  const { removeDrawing } = useDrawings();
  const { value: drawingIds, hasFailed, reloadValue } = useDrawingIds();
  const [isPickingDiscard, setIsPickingDiscard] = useState(false);
  const [discardId, setDiscardId] = useState(null);
  const isLoaded = Boolean(drawingIds);
  const drawingCount = drawingIds?.length ?? 0;
  const isFull = drawingCount >= MAXIMUM_DRAWING_COUNT;

  useFocusEffect(
    useCallback(() => {
      if (isLoaded) {
        speakClips(isFull ? speech.galleryFull : speech.menu);
      }
    }, [isLoaded, isFull, speakClips]),
  );

  if (!isLoaded) {
    return (
      <ToyMenu toy={DRAWING_TOY}>
        {hasFailed && <DrawingReadError onRetry={reloadValue} />}
      </ToyMenu>
    );
  }

  const openDrawing = drawingId => {
    setIsPickingDiscard(false);
    navigation.navigate(ROUTES.drawing, { drawingId });
  };

  const toggleDiscarding = () => {
    speakClips(isPickingDiscard ? speech.menu : speech.pickToDiscard);
    setIsPickingDiscard(!isPickingDiscard);
  };

  const closeDialog = () => {
    setDiscardId(null);
    setIsPickingDiscard(false);
  };

  const discardDrawing = () => {
    playEffect(EFFECTS.whoosh);
    removeDrawing(discardId);
    reloadValue();
    closeDialog();
  };

  const newId = (drawingIds[0] ?? 0) + 1;
  const renderNewTile = width => (
    <ArtTile
      key="new"
      testID="new-drawing"
      label={t('artToys.newPaper')}
      width={width}
      tone={isFull ? TONES.muted : TONES.accent}
      overlay={isFull && <Badge kind="warning" />}
      renderPicture={pictureWidth => (
        <DrawingPicture width={pictureWidth}>
          <Illustration id="icon_new_paper" size={pictureWidth * 0.8} />
        </DrawingPicture>
      )}
      onPress={() =>
        isFull ? speakClips(speech.galleryFull) : openDrawing(newId)
      }
    />
  );

  const renderTile = (drawingId, { width }) =>
    drawingId === newId ? (
      renderNewTile(width)
    ) : (
      <GalleryTile
        key={drawingId}
        drawingId={drawingId}
        width={width}
        hasDiscardBadge={isPickingDiscard}
        onPress={() =>
          (isPickingDiscard ? setDiscardId : openDrawing)(drawingId)
        }
      />
    );

  const noticeKey = getNoticeKey({ isFull, isPickingDiscard });
  return (
    <ToyMenu
      toy={DRAWING_TOY}
      subtitle={t('artToys.pictureCount', {
        used: drawingCount,
        total: MAXIMUM_DRAWING_COUNT,
      })}
      headerRight={
        drawingCount > 0 && (
          <IconButton
            testID="pick-discard"
            icon={isPickingDiscard ? 'icon_close' : 'icon_delete'}
            label={t(isPickingDiscard ? 'common.cancel' : 'artToys.discard')}
            size={TOUCH_TARGETS.child * uiScale}
            onPress={toggleDiscarding}
          />
        )
      }
    >
      {drawingCount === 0 ? (
        <EmptyGallery renderNewTile={renderNewTile} />
      ) : (
        <TileGrid
          header={noticeKey && <GalleryNotice noticeKey={noticeKey} />}
          items={[newId, ...drawingIds]}
          renderTile={renderTile}
        />
      )}
      {discardId !== null && (
        <DiscardDialog
          drawingId={discardId}
          onDiscard={discardDrawing}
          onKeep={closeDialog}
        />
      )}
    </ToyMenu>
  );
}
