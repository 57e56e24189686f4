import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpeakerButton } from '../../../components/shared/SpeakerButton';
import { SCREEN_MARGIN, TOUCH_TARGETS } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useTeacherSpeech } from '../hooks/useTeacherSpeech';
import { InterviewRoom } from './InterviewRoom';
import { LabeledButton } from './LabeledButton';
import { ParentPanel } from './ParentPanel';
import { ProgressBar } from './ProgressBar';
import { QuestionCaption } from './QuestionCaption';
import { QuestionPicture } from './QuestionPicture';

const MAXIMUM_COLUMN_WIDTH = 420;
const PICTURE_ASPECT_RATIO = 4 / 3;
/** Height taken by everything but the picture, before `uiScale`. */
const RESERVED_HEIGHTS = { compact: 300, regular: 360, sentence: 50 };

function usePageWidths(hasSentence) {
  const { width, safeHeight, uiScale, isCompact } = useLayout();
  const columnWidth = Math.min(
    width - 2 * SCREEN_MARGIN,
    MAXIMUM_COLUMN_WIDTH * uiScale,
  );
  const reservedHeight =
    RESERVED_HEIGHTS[isCompact ? 'compact' : 'regular'] +
    (hasSentence ? RESERVED_HEIGHTS.sentence : 0);
  const pictureHeight = safeHeight - reservedHeight * uiScale;
  return {
    columnWidth,
    pictureWidth: Math.min(columnWidth, pictureHeight * PICTURE_ASPECT_RATIO),
  };
}

/**
 * Asks `question`, at `index` of `count`, after the optional `titleAudio` on
 * mount. `renderControls(parentButton)` returns the bottom row, which includes
 * the button that opens the parent's panel.
 */
export function QuestionPage({
  title,
  titleAudio,
  question,
  index,
  count,
  renderControls,
}) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  const { columnWidth, pictureWidth } = usePageWidths(
    Boolean(question.sentence),
  );
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [followUpQuestionId, setFollowUpQuestionId] = useState(null);
  const isFollowUpShown = followUpQuestionId === question.id;
  const clips = isFollowUpShown
    ? [question.followUpAudio]
    : [question.promptAudio, question.targetAudio].filter(Boolean);
  useTeacherSpeech(clips, titleAudio);
  useEffect(() => setFollowUpQuestionId(null), [question.id]);

  const toggleFollowUp = () => {
    setFollowUpQuestionId(isFollowUpShown ? null : question.id);
    setIsPanelOpen(false);
  };

  return (
    <InterviewRoom
      title={title}
      subtitle={t('interview.position', { step: index + 1, total: count })}
      headerRight={
        <SpeakerButton clips={clips} size={TOUCH_TARGETS.child * uiScale} />
      }
    >
      <View
        testID={`interview-question-${question.id}`}
        style={[styles.column, { width: columnWidth }]}
      >
        <ProgressBar ratio={(index + 1) / count} />
        <View style={styles.conversation}>
          <QuestionCaption
            text={isFollowUpShown ? question.followUp : question.prompt}
            spokenLanguage={question.spokenLanguage}
          />
          <QuestionPicture question={question} width={pictureWidth} />
        </View>
        <View style={styles.controls}>
          {renderControls(
            <LabeledButton
              testID="open-panel"
              icon="icon_parent"
              label={t('interview.panel.open')}
              onPress={() => setIsPanelOpen(true)}
            />,
          )}
        </View>
      </View>
      {isPanelOpen && (
        <ParentPanel
          question={question}
          isFollowUpShown={isFollowUpShown}
          onToggleFollowUp={toggleFollowUp}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </InterviewRoom>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', paddingTop: 6, paddingBottom: 10 },
  conversation: { flex: 1, justifyContent: 'center' },
  controls: { flexDirection: 'row', gap: 10 },
});
