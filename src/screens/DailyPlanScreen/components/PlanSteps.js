import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Dino } from '../../../components/shared/Dino';
import { SpeechBubble } from '../../../components/shared/SpeechBubble';
import { TapTarget } from '../../../components/shared/TapTarget';
import { MAXIMUM_CONTENT_WIDTH, SCREEN_MARGIN } from '../../../config/theme';
import { DAILY_PLAN_SPEECH, STEP_TOPICS } from '../../../content/dailyPlan';
import { useAudio, useSpeechOnFocus } from '../../../hooks/useAudio';
import { useLayout } from '../../../hooks/useLayout';
import { StepCard } from './StepCard';

const HEADER_HEIGHT = 77;
const CARD_HEIGHT_SHARE = 0.168;
const DINO_HEIGHT_SHARE = 0.22;

/** The four steps, under Dino, who names `nextStep`. They can be played in any order. */
export function PlanSteps({ steps, nextStep }) {
  const { t } = useTranslation();
  const { speakClips } = useAudio();
  const { width, safeHeight, uiScale, isCompact } = useLayout();
  const height = safeHeight - HEADER_HEIGHT * uiScale;
  const contentWidth = Math.min(
    width - 2 * SCREEN_MARGIN,
    MAXIMUM_CONTENT_WIDTH,
  );
  const isStarted = steps.some(step => step.isDone);
  const topicAudio = STEP_TOPICS[nextStep.topic].audio;

  useSpeechOnFocus([
    isStarted ? DAILY_PLAN_SPEECH.stepDone : DAILY_PLAN_SPEECH.welcome,
    topicAudio,
  ]);

  return (
    <View style={[styles.content, { width: contentWidth }]}>
      <View style={styles.guide}>
        <TapTarget
          label={t('home.dino')}
          onPress={() => speakClips(topicAudio)}
        >
          <Dino size={height * DINO_HEIGHT_SHARE} />
        </TapTarget>
        <SpeechBubble style={styles.bubble}>
          <AppText isBold size={isCompact ? 17 : 20 * uiScale} align="center">
            {t(isStarted ? 'dailyPlan.next' : 'dailyPlan.welcome')}
          </AppText>
        </SpeechBubble>
      </View>
      {steps.map(step => (
        <StepCard
          key={step.slot}
          step={step}
          isNext={step === nextStep}
          height={Math.min(height * CARD_HEIGHT_SHARE, contentWidth * 0.31)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'space-between',
    paddingBottom: SCREEN_MARGIN,
  },
  guide: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  bubble: { flexShrink: 1 },
});
