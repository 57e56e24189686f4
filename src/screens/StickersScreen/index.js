import { STICKER_SCENES } from '../../content/stickers';
import { StickerAlbum } from './components/StickerAlbum';
import { StickerBoard } from './components/StickerBoard';

/** Shows the scene `sceneId` with its sticker sheet, or without one the album of scenes. */
export function StickersScreen({ route }) {
  const scene = STICKER_SCENES.find(({ id }) => id === route.params?.sceneId);
  return scene ? <StickerBoard scene={scene} /> : <StickerAlbum />;
}
