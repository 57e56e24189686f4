import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useContentStatus } from '../../hooks/useContentStatus';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { useOpenContent } from '../../hooks/useOpenContent';
import { ChildScreenLayout } from '../shared/ChildScreenLayout';
import { PictureTile } from '../shared/PictureTile';
import { TileGrid } from '../shared/TileGrid';
import { getStatusBadge } from '../shared/getStatusBadge';

/**
 * A screen with one tile for each unscored item of `game`, which speaks
 * `game.greetingAudio`. `getTileProps(item, width)` adds PictureTile props.
 */
export function ShelfLayout({ game, backdrop, getTileProps, testID }) {
  const { getText, getSubtitle } = useLocalizedText();
  const getStatus = useContentStatus();
  const openContent = useOpenContent();
  useSpeechOnFocus(game.greetingAudio);

  const renderTile = (item, { index, width }) => (
    <PictureTile
      key={item.id}
      testID={`item-${item.id}`}
      title={getText(item.title)}
      illustration={item.illustration}
      width={width}
      colorIndex={index}
      badge={getStatusBadge(getStatus(item))}
      onPress={() => openContent(item)}
      {...getTileProps(item, width)}
    />
  );

  return (
    <ChildScreenLayout
      testID={testID}
      isScrollable
      backdrop={backdrop}
      title={getText(game.title)}
      subtitle={getSubtitle(game.title)}
    >
      <TileGrid items={game.items} renderTile={renderTile} />
    </ChildScreenLayout>
  );
}
