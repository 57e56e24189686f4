import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParentCard } from '../../../components/parent/ParentCard';
import {
  AppText,
  MaximumFontScaleContext,
} from '../../../components/shared/AppText';
import { Dialog } from '../../../components/shared/Dialog';
import { IconButton } from '../../../components/shared/IconButton';
import { KaiText } from '../../../components/shared/KaiText';
import { PillButton } from '../../../components/shared/PillButton';
import { SpeakerButton } from '../../../components/shared/SpeakerButton';
import {
  COLORS,
  FONT_SIZES,
  PALETTE,
  TONES,
  TOUCH_TARGETS,
} from '../../../config/theme';
import { useLocalizedText } from '../../../hooks/useLocalizedText';

export const MAXIMUM_FONT_SCALE = 1.6;

function Note({ children }) {
  return (
    <AppText size={FONT_SIZES.caption} color={COLORS.textSecondary}>
      {children}
    </AppText>
  );
}

/** Shows `text` as it is spoken, with a translation if the interface language differs. */
function SpokenText({ text, spokenLanguage }) {
  const { language } = useLocalizedText();
  return (
    <>
      <AppText size={18} color={COLORS.colorPrimary} isBold>
        {text[spokenLanguage]}
      </AppText>
      {language !== spokenLanguage && <Note>{text[language]}</Note>}
    </>
  );
}

/** The model answer, follow-up question and tip of `question`, for the parent. */
export function ParentPanel({
  question,
  isFollowUpShown,
  onToggleFollowUp,
  onClose,
}) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { answerText, followUp, format, sentence, spokenLanguage } = question;
  return (
    <MaximumFontScaleContext value={MAXIMUM_FONT_SCALE}>
      <Dialog testID="parent-panel" onClose={onClose}>
        <View style={styles.row}>
          <View style={styles.rowText}>
            <AppText role="heading" isBold size={FONT_SIZES.label}>
              {t('interview.panel.open')}
            </AppText>
            <Note>{t(`interview.formats.${format}`)}</Note>
          </View>
          <IconButton
            testID="close-panel"
            icon="icon_close"
            label={t('common.close')}
            size={TOUCH_TARGETS.parent}
            onPress={onClose}
          />
        </View>
        {sentence && (
          <ParentCard title={t('interview.panel.sentence')}>
            <View style={styles.row}>
              <KaiText size={22} style={styles.rowText}>
                {sentence}
              </KaiText>
              <SpeakerButton
                testID="speak-sentence"
                clips={question.sentenceAudio}
                size={TOUCH_TARGETS.parent}
              />
            </View>
          </ParentCard>
        )}
        <ParentCard
          title={t('interview.panel.modelAnswer')}
          caption={t('interview.panel.ownWords')}
        >
          <SpokenText text={answerText} spokenLanguage={spokenLanguage} />
        </ParentCard>
        <ParentCard title={t('interview.panel.followUp')}>
          <SpokenText text={followUp} spokenLanguage={spokenLanguage} />
          <PillButton
            testID="toggle-follow-up"
            icon="icon_speaker"
            tone={TONES.accent}
            label={t(
              `interview.panel.${isFollowUpShown ? 'askMain' : 'askFollowUp'}`,
            )}
            onPress={onToggleFollowUp}
          />
        </ParentCard>
        <ParentCard title={t('interview.panel.tip')} style={styles.tip}>
          <AppText>{getText(question.tip)}</AppText>
        </ParentCard>
      </Dialog>
    </MaximumFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rowText: { flex: 1 },
  tip: { backgroundColor: PALETTE.yellow200 },
});
