import { ArtTile } from '../../../components/art/ArtTile';
import { ToyMenu } from '../../../components/art/ToyMenu';
import { Illustration } from '../../../components/shared/Illustration';
import { TileGrid } from '../../../components/shared/TileGrid';
import { ROUTES } from '../../../config/routeNames';
import { JIGSAW_TOY } from '../../../content/playZone/artToys';
import { JIGSAW_PICTURES } from '../../../content/playZone/jigsawPictures';
import { useSpeechOnFocus } from '../../../hooks/useAudio';
import { useLocalizedText } from '../../../hooks/useLocalizedText';

export function JigsawPicturesScreen({ navigation }) {
  const { getText } = useLocalizedText();
  useSpeechOnFocus(JIGSAW_TOY.speech.menu);

  const renderTile = ({ id, title, illustration }, { width }) => (
    <ArtTile
      key={id}
      testID={`picture-${id}`}
      title={getText(title)}
      width={width}
      renderPicture={size => (
        // Android would otherwise decode each picture at full size, 4 MB.
        <Illustration id={illustration} size={size} resizeMethod="resize" />
      )}
      onPress={() => navigation.navigate(ROUTES.jigsaw, { pictureId: id })}
    />
  );

  return (
    <ToyMenu toy={JIGSAW_TOY}>
      <TileGrid items={JIGSAW_PICTURES} renderTile={renderTile} />
    </ToyMenu>
  );
}
