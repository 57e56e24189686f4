import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ChildScreenLayout } from '../../../components/shared/ChildScreenLayout';
import { DinoMessage } from '../../../components/shared/DinoMessage';
import { IconButton } from '../../../components/shared/IconButton';
import { SpeakerButton } from '../../../components/shared/SpeakerButton';
import { TileGrid } from '../../../components/shared/TileGrid';
import { ROUTES } from '../../../config/routeNames';
import { TONES } from '../../../config/theme';
import { STICKER_SCENES, STICKER_SPEECH } from '../../../content/stickers';
import { STICKER_IDS } from '../../../content/stickers/stickerIds';
import { useSpeechOnFocus } from '../../../hooks/useAudio';
import { useFocusedCallback } from '../../../hooks/useFocusedCallback';
import { useLayout } from '../../../hooks/useLayout';
import { selectAlbum } from '../../../state/stickersSlice';
import { SceneTile } from './SceneTile';

function EmptyAlbum() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonSize = 76 * useLayout().uiScale;
  return (
    <DinoMessage
      testID="stickers-empty"
      pose="think"
      title={t('stickers.emptyTitle')}
      message={t('stickers.howToEarn')}
    >
      <SpeakerButton clips={STICKER_SPEECH.howToEarn} size={buttonSize} />
      <IconButton
        testID="earn-sticker"
        icon="icon_play"
        label={t('common.play')}
        tone={TONES.action}
        size={buttonSize}
        onPress={() => navigation.navigate(ROUTES.chapter1)}
      />
    </DinoMessage>
  );
}

/** Every scene as the child has decorated it. */
export function StickerAlbum() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const earnedCount = Object.keys(useSelector(selectAlbum).counts).length;
  const isEmpty = earnedCount === 0;

  useSpeechOnFocus(isEmpty ? STICKER_SPEECH.howToEarn : STICKER_SPEECH.album);

  const openScene = useFocusedCallback(sceneId =>
    navigation.push(ROUTES.stickers, { sceneId }),
  );

  return (
    <ChildScreenLayout
      testID="sticker-album"
      backdrop="backdrop_meadow"
      title={t('stickers.title')}
      subtitle={t('stickers.collected', {
        earned: earnedCount,
        total: STICKER_IDS.length,
      })}
      isScrollable={!isEmpty}
    >
      {isEmpty ? (
        <EmptyAlbum />
      ) : (
        <TileGrid
          items={STICKER_SCENES}
          renderTile={(scene, { width }) => (
            <SceneTile
              key={scene.id}
              scene={scene}
              width={width}
              onPress={() => openScene(scene.id)}
            />
          )}
        />
      )}
    </ChildScreenLayout>
  );
}
