import { useNavigation } from '@react-navigation/native';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useFocusedCallback } from '../../hooks/useFocusedCallback';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { ToyMenu } from '../art/ToyMenu';
import { PictureTile } from '../shared/PictureTile';
import { TileGrid } from '../shared/TileGrid';

/**
 * The themes or vehicles of `toy`, under the controls in `children`. A tile
 * opens the toy's route again, with its `optionId` and `settings` as parameters.
 */
export function OptionMenu({ toy, settings, children }) {
  const navigation = useNavigation();
  const { getText } = useLocalizedText();
  useSpeechOnFocus(toy.speech.menu);

  const openOption = useFocusedCallback(optionId =>
    navigation.push(toy.routeName, { optionId, ...settings }),
  );

  const renderTile = ({ id, label, illustration }, { index, width }) => (
    <PictureTile
      key={id}
      testID={`option-${id}`}
      title={getText(label)}
      illustration={illustration}
      width={width}
      colorIndex={index}
      onPress={() => openOption(id)}
    />
  );

  return (
    <ToyMenu toy={toy}>
      <TileGrid items={toy.options} renderTile={renderTile} header={children} />
    </ToyMenu>
  );
}
