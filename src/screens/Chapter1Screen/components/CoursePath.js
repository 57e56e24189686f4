import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Illustration } from '../../../components/shared/Illustration';
import { PictureTile } from '../../../components/shared/PictureTile';
import { COLORS } from '../../../config/theme';
import { findNextGameIndex } from '../../../domain/courseProgress';
import { useLayout } from '../../../hooks/useLayout';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { layOutPath } from '../pathLayout';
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
export function CoursePath({ summaries, bottomPadding, onSelect }) {
  const { width } = useLayout();
  const { getText } = useLocalizedText();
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

  const scrollToNextGame = () =>
    scrollRef.current.scrollTo({
      y: Math.max(0, nextStop.y - tileHeight),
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
        {stops.slice(1).map((stop, index) => (
          <PathSegment
            key={index}
            from={stops[index].exit}
            to={stop.entry}
            trackWidth={tileWidth * 0.34}
          />
        ))}
        {stops.map(
          (stop, index) =>
            index !== nextIndex && (
              <PathScenery
                key={index}
                stop={stop}
                index={index}
                tileWidth={tileWidth}
              />
            ),
        )}
        <Illustration
          id="dino_wave"
          size={dinoSize}
          style={[
            styles.placed,
            dinoPosition,
            nextStop.isLeft && styles.flipped,
          ]}
        />
        {summaries.map((summary, index) => (
          <PictureTile
            key={summary.game.id}
            testID={`game-${summary.game.id}`}
            title={getText(summary.game.title)}
            illustration={summary.game.illustration}
            width={tileWidth}
            colorIndex={index}
            stars={summary.bestStars}
            badge={getBadge(summary, index === nextIndex)}
            style={[
              styles.placed,
              { left: stops[index].x, top: stops[index].y },
            ]}
            onPress={() => onSelect(summary.game)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  lawn: { flexGrow: 1, marginTop: -1, backgroundColor: COLORS.lawn },
  placed: { position: 'absolute' },
  flipped: { transform: [{ scaleX: -1 }] },
});
