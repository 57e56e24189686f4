import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { IconButton } from '../../../components/shared/IconButton';
import { Illustration } from '../../../components/shared/Illustration';
import { SpeakerButton } from '../../../components/shared/SpeakerButton';
import { ROUTES } from '../../../config/routeNames';
import { COLORS, RADII, SHADOW, TONES } from '../../../config/theme';
import { DAILY_PLAN_SPEECH } from '../../../content/dailyPlan';
import { useSpeechOnFocus } from '../../../hooks/useAudio';
import { useLayout } from '../../../hooks/useLayout';
import { StepPicture } from './StepPicture';

const GOODBYE_CLIPS = [DAILY_PLAN_SPEECH.goodbye, DAILY_PLAN_SPEECH.rest];

/** The end of a plan. It offers nothing more to play. */
export function PlanGoodbye({ steps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uiScale, isCompact } = useLayout();
  const scale = isCompact ? 0.8 : uiScale;
  const buttonSize = 80 * scale;
  useSpeechOnFocus(GOODBYE_CLIPS);
  return (
    <View testID="plan-goodbye" style={styles.area}>
      <View
        style={[
          styles.card,
          { width: 350 * scale, gap: 14 * scale, padding: 18 * scale },
        ]}
      >
        <Illustration
          id="daily_plan_rest"
          width={288 * scale}
          height={192 * scale}
        />
        <View>
          <AppText role="heading" isBold size={26 * scale} align="center">
            {t('dailyPlan.goodbye')}
          </AppText>
          <AppText
            size={18 * scale}
            color={COLORS.textSecondary}
            align="center"
          >
            {t('dailyPlan.rest')}
          </AppText>
        </View>
        <View style={[styles.row, { gap: 14 * scale }]}>
          {steps.map(step => (
            <StepPicture key={step.slot} step={step} size={62 * scale} />
          ))}
        </View>
        <View style={[styles.row, { gap: 24 * scale }]}>
          <SpeakerButton clips={GOODBYE_CLIPS} size={buttonSize} />
          <IconButton
            testID="leave-plan"
            icon="icon_home"
            label={t('dailyPlan.home')}
            tone={TONES.action}
            size={buttonSize}
            onPress={() => navigation.popTo(ROUTES.home)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    ...SHADOW,
    maxWidth: '92%',
    alignItems: 'center',
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.surface,
  },
  row: { flexDirection: 'row', marginTop: 4 },
});
