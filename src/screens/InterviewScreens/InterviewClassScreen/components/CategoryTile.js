import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Illustration } from '../../../../components/shared/Illustration';
import { PictureTile } from '../../../../components/shared/PictureTile';
import { getStatusBadge } from '../../../../components/shared/getStatusBadge';
import { getResumeIndex } from '../../../../domain/interviewPosition';
import { useContentStatus } from '../../../../hooks/useContentStatus';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { useOpenContent } from '../../../../hooks/useOpenContent';
import { selectInterviewPositions } from '../../../../state/interviewSlice';
import { ProgressBar } from '../../components/ProgressBar';

/** A category with its question count, format, and the child's position in it. */
export function CategoryTile({ item, index, width }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const getStatus = useContentStatus();
  const openContent = useOpenContent();
  const questions = item.getInterviewQuestions();
  const positions = useSelector(selectInterviewPositions);
  const resumeIndex = getResumeIndex(questions, positions[item.id]);
  const total = questions.length;
  const isStarted = resumeIndex > 0;
  const countText = isStarted
    ? t('interview.position', { step: resumeIndex + 1, total })
    : t('interview.questionCount', { total });
  return (
    <PictureTile
      testID={`category-${item.id}`}
      title={getText(item.title)}
      caption={`${countText}\n${t(`interview.formats.${item.format}`)}`}
      width={width}
      colorIndex={index}
      badge={getStatusBadge(getStatus(item))}
      onPress={() => openContent(item)}
    >
      <Illustration id={item.illustration} size={width * 0.62} />
      {isStarted && (
        <ProgressBar
          ratio={(resumeIndex + 1) / total}
          style={styles.progress}
        />
      )}
    </PictureTile>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 10, right: 10, bottom: 5 },
});
