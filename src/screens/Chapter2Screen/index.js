import { useState } from 'react';
import { StagePicker } from '../../components/hub/StagePicker';
import { useGameSummary } from '../../components/hub/useGameSummary';
import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { PictureTile } from '../../components/shared/PictureTile';
import { StarTotal } from '../../components/shared/StarTotal';
import { TileGrid } from '../../components/shared/TileGrid';
import { CHAPTER_2_SECTIONS } from '../../content/chapter2Sections';
import { CHAPTERS } from '../../content/chapters';
import { useAudio, useSpeechOnFocus } from '../../hooks/useAudio';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { SectionSwitch } from './components/SectionSwitch';

export function Chapter2Screen({ navigation }) {
  const { getText, getSubtitle } = useLocalizedText();
  const { speakClips } = useAudio();
  const getSummary = useGameSummary();
  const [section, setSection] = useState(CHAPTER_2_SECTIONS[0]);
  const [selectedGame, setSelectedGame] = useState(null);
  useSpeechOnFocus(CHAPTERS[2].greetingAudio);

  const selectSection = nextSection => {
    setSection(nextSection);
    speakClips(nextSection.titleAudio);
  };

  const openGame = game =>
    game.routeName
      ? navigation.navigate(game.routeName)
      : setSelectedGame(game);

  const renderTile = (game, { index, width }) => {
    const { bestStars, needsSubscription } = getSummary(game);
    return (
      <PictureTile
        key={game.id}
        testID={`game-${game.id}`}
        title={getText(game.title)}
        illustration={game.illustration}
        width={width}
        colorIndex={index}
        stars={bestStars}
        badge={needsSubscription ? 'locked' : undefined}
        onPress={() => openGame(game)}
      />
    );
  };

  return (
    <ChildScreenLayout
      testID="chapter-2"
      isScrollable
      backdrop="backdrop_playground"
      title={getText(CHAPTERS[2].title)}
      subtitle={getSubtitle(CHAPTERS[2].title)}
      headerRight={<StarTotal />}
      headerBottom={
        <SectionSwitch
          sections={CHAPTER_2_SECTIONS}
          selectedSection={section}
          onSelect={selectSection}
        />
      }
    >
      <TileGrid
        key={section.id}
        items={section.games}
        renderTile={renderTile}
      />
      {selectedGame && (
        <StagePicker
          summary={getSummary(selectedGame)}
          onClose={() => setSelectedGame(null)}
        />
      )}
    </ChildScreenLayout>
  );
}
