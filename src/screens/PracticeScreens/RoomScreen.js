import { useTranslation } from 'react-i18next';
import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { TileGrid } from '../../components/shared/TileGrid';
import { PRACTICE_SPEECH, PRACTICE_SUBJECTS } from '../../content/practice';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { SubjectTile } from './components/SubjectTile';

/** The six ladders, with the child's position on each. */
export function RoomScreen() {
  const { t } = useTranslation();
  useSpeechOnFocus(PRACTICE_SPEECH.welcome);
  return (
    <ChildScreenLayout
      testID="practice-room"
      backdrop="backdrop_meadow"
      title={t('practice.title')}
      subtitle={t('practice.subtitle')}
      isScrollable
    >
      <TileGrid
        items={PRACTICE_SUBJECTS}
        renderTile={(subject, { index, width }) => (
          <SubjectTile
            key={subject.id}
            subject={subject}
            colorIndex={index}
            width={width}
          />
        )}
      />
    </ChildScreenLayout>
  );
}
