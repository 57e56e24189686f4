import { useSelector } from 'react-redux';
import { ArtTile } from '../../../components/art/ArtTile';
import { ColouringPage } from '../../../components/art/ColouringPage';
import { ToyMenu } from '../../../components/art/ToyMenu';
import { TileGrid } from '../../../components/shared/TileGrid';
import { ROUTES } from '../../../config/routeNames';
import { COLOURING_TOY } from '../../../content/playZone/artToys';
import { COLOURING_PAGES } from '../../../content/playZone/colouringPages';
import { useSpeechOnFocus } from '../../../hooks/useAudio';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { selectColourings } from '../../../state/artToysSlice';

export function ColouringPagesScreen({ navigation }) {
  const { getText } = useLocalizedText();
  const colourings = useSelector(selectColourings);
  useSpeechOnFocus(COLOURING_TOY.speech.menu);

  const renderTile = (page, { width }) => (
    <ArtTile
      key={page.id}
      testID={`page-${page.id}`}
      title={getText(page.title)}
      width={width}
      renderPicture={size => (
        <ColouringPage page={page} fills={colourings[page.id]} size={size} />
      )}
      onPress={() => navigation.navigate(ROUTES.colouring, { pageId: page.id })}
    />
  );

  return (
    <ToyMenu toy={COLOURING_TOY}>
      <TileGrid items={COLOURING_PAGES} renderTile={renderTile} />
    </ToyMenu>
  );
}
