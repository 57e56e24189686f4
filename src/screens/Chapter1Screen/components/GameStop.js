import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PictureTile } from '../../../components/shared/PictureTile';
import { useLocalizedText } from '../../../hooks/useLocalizedText';

/** The tile of `game` at the `index`th stop of the path. */
export const GameStop = memo(
  ({ game, index, stop, onSelect, ...tileProps }) => {
    const { getText } = useLocalizedText();
    return (
      <PictureTile
        testID={`game-${game.id}`}
        title={getText(game.title)}
        illustration={game.illustration}
        colorIndex={index}
        style={[styles.tile, { left: stop.x, top: stop.y }]}
        onPress={() => onSelect(game)}
        {...tileProps}
      />
    );
  },
);

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
