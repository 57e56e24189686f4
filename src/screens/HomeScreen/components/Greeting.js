import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Dino } from '../../../components/shared/Dino';
import { SpeechBubble } from '../../../components/shared/SpeechBubble';
import { TapTarget } from '../../../components/shared/TapTarget';
import { DAILY_PLAN_SPEECH } from '../../../content/dailyPlan';
import { SPEECH } from '../../../content/sounds';
import { useAudio, useSpeechOnFocus } from '../../../hooks/useAudio';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';

const NOON_HOUR = 12;

/** With `hasInvitation`, Dino also says where to tap for today's plan. */
export function Greeting({ nickname, hasInvitation, height }) {
  const { t } = useTranslation();
  const { getTime } = useServices();
  const { speakClips } = useAudio();
  const { uiScale, isCompact } = useLayout();
  const isMorning = dayjs(getTime()).hour() < NOON_HOUR;
  const clips = [SPEECH.home, hasInvitation && DAILY_PLAN_SPEECH.invitation];
  useSpeechOnFocus(clips);
  return (
    <View style={[styles.greeting, { height }]}>
      <TapTarget label={t('home.dino')} onPress={() => speakClips(clips)}>
        <Dino pose="wave" size={height} />
      </TapTarget>
      <SpeechBubble style={styles.bubble}>
        <AppText isBold size={isCompact ? 17 : 20 * uiScale} align="center">
          {t(isMorning ? 'home.goodMorning' : 'home.hello', { nickname })}
        </AppText>
      </SpeechBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  bubble: { flexShrink: 1, marginTop: 4 },
});
