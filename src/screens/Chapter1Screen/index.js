import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { StagePicker } from '../../components/hub/StagePicker';
import { useGameSummary } from '../../components/hub/useGameSummary';
import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { StarTotal } from '../../components/shared/StarTotal';
import { PALETTE } from '../../config/theme';
import { CHAPTERS } from '../../content/chapters';
import { COURSE_GAMES } from '../../content/courses';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { selectActiveProfile } from '../../state/selectors/profileSelectors';
import { CoursePath } from './components/CoursePath';
import { DOCK_OVERLAP, RoomDock } from './components/RoomDock';

export function Chapter1Screen() {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { classLevel } = useSelector(selectActiveProfile);
  const getSummary = useGameSummary();
  const summaries = useMemo(() => COURSE_GAMES.map(getSummary), [getSummary]);
  const [selectedGame, setSelectedGame] = useState(null);
  useSpeechOnFocus(CHAPTERS[1].greetingAudio);

  return (
    <ChildScreenLayout
      testID="chapter-1"
      isScrollable
      background={<View style={styles.sky} />}
      title={getText(CHAPTERS[1].title)}
      subtitle={t('hub.course', { className: t(`classes.${classLevel}`) })}
      headerRight={<StarTotal />}
    >
      <CoursePath
        summaries={summaries}
        bottomPadding={DOCK_OVERLAP}
        onSelect={setSelectedGame}
      />
      <RoomDock />
      {selectedGame && (
        <StagePicker
          summary={getSummary(selectedGame)}
          onClose={() => setSelectedGame(null)}
        />
      )}
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    width: '100%',
    height: '25%',
    backgroundColor: PALETTE.yellow200,
  },
});
