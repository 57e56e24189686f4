import range from 'lodash/range';
import { memo, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/shared/Illustration';
import { COLORS } from '../../../config/theme';
import { findNextGameIndex } from '../../../domain/courseProgress';
import { useIsFirstFrame } from '../../../hooks/useIsFirstFrame';
import { useLayout } from '../../../hooks/useLayout';
import { layOutPath } from '../pathLayout';
import { GameStop } from './GameStop';
import { PathScenery } from './PathScenery';
import { PathSegment } from './PathSegment';

const HILLS_ASPECT_RATIO = 900 / 200;

function getBadge(summary, isNext) {
  if (isNext) {
    return 'next';
  }
  return summary.needsSubscription ? 'locked' : undefined;
}

/** The winding path of games. It opens scrolled to the next one, where Dino waits. */
export const CoursePath = memo(({ summaries, bottomPadding, onSelect }) => {
  const { width, height: windowHeight } = useLayout();
  const isFirstFrame = useIsFirstFrame();
  const scrollRef = useRef(null);
  const { stops, tileWidth, tileHeight, height } = useMemo(
    () => layOutPath(summaries.length, width),
    [summaries.length, width],
  );
  const nextIndex = findNextGameIndex(summaries);
  const nextStop = stops[nextIndex];
  const hillsHeight = width / HILLS_ASPECT_RATIO;
  const dinoSize = tileWidth * 0.76;
  const dinoPosition = {
    left: nextStop.oppositeX + (tileWidth - dinoSize) / 2,
    top: nextStop.center.y - dinoSize * 0.56,
  };

  const openingOffset = Math.max(0, nextStop.y - tileHeight * 1.12);
  const isInOpeningView = ({ y }) =>
    y + tileHeight > Math.min(openingOffset, height - windowHeight) &&
    y < openingOffset + windowHeight - tileHeight;
  const drawnIndexes = range(stops.length).filter(
    index => !isFirstFrame || isInOpeningView(stops[index]),
  );

  const scrollToNextGame = () =>
    scrollRef.current.scrollTo({
      y: openingOffset,
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollRef}
      bounces={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToNextGame}
    >
      <View style={[styles.content, { minHeight: height + bottomPadding }]}>
        <Illustration id="scenery_hills" width={width} height={hillsHeight} />
        <View style={styles.lawn} />
        {drawnIndexes
          .filter(index => index > 0)
          .map(index => (
            <PathSegment
              key={index}
              from={stops[index - 1].exit}
              to={stops[index].entry}
              trackWidth={tileWidth * 0.34}
            />
          ))}
        {drawnIndexes
          .filter(index => index !== nextIndex)
          .map(index => (
            <PathScenery
              key={index}
              stop={stops[index]}
              index={index}
              tileWidth={tileWidth}
            />
          ))}
        <Illustration
          id="dino_wave"
          size={dinoSize}
          style={[
            styles.placed,
            dinoPosition,
            nextStop.isLeft && styles.flipped,
          ]}
        />
        {drawnIndexes.map(index => (
          <GameStop
            key={index}
            game={summaries[index].game}
            stars={summaries[index].bestStars}
            badge={getBadge(summaries[index], index === nextIndex)}
            index={index}
            stop={stops[index]}
            width={tileWidth}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  lawn: { flexGrow: 1, marginTop: -1, backgroundColor: COLORS.lawn },
  placed: { position: 'absolute' },
  flipped: { transform: [{ scaleX: -1 }] },
});
