import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParentCard } from '../../../components/parent/ParentCard';
import { ParentScreenLayout } from '../../../components/parent/ParentScreenLayout';
import { useAnnouncement } from '../../../components/parent/useAnnouncement';
import { AppText } from '../../../components/shared/AppText';
import { COLORS, FONT_SIZES, RADII } from '../../../config/theme';
import { SPEECH } from '../../../content/sounds';
import { createGateProblem } from '../../../domain/parentGate';
import { useSpeechOnFocus } from '../../../hooks/useAudio';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { NumberPad } from './components/NumberPad';

// One more than any answer has, so that random taps rarely form a valid entry.
const MAXIMUM_DIGIT_COUNT = 3;
// The sum is already large, and must stay in view together with the keys.
const MAXIMUM_SUM_FONT_SCALE = 1.2;

/** Shown in place of any parent screen until its sum has been answered. */
export function ParentGateScreen({ onPass }) {
  const { t } = useTranslation();
  const { random } = useServices();
  const { uiScale } = useLayout();
  const sumSize = FONT_SIZES.prompt * uiScale;
  const [problem, setProblem] = useState(() => createGateProblem(random));
  const [digits, setDigits] = useState('');
  const [hasMissed, setHasMissed] = useState(false);
  useSpeechOnFocus(SPEECH.parentGate);
  useAnnouncement(hasMissed && t('gate.tryAnother'));

  const submitDigits = () => {
    if (Number(digits) === problem.answer) {
      onPass();
      return;
    }
    setProblem(createGateProblem(random, problem));
    setDigits('');
    setHasMissed(true);
  };

  const handleKeyPress = key => {
    if (key === 'erase') {
      setDigits(current => current.slice(0, -1));
    } else if (key !== 'submit') {
      setDigits(current => (current + key).slice(0, MAXIMUM_DIGIT_COUNT));
    } else if (digits !== '') {
      submitDigits();
    }
  };

  return (
    <ParentScreenLayout
      testID="parent-gate"
      title={t('gate.title')}
      illustration="dino_key"
    >
      <View style={styles.column}>
        <ParentCard style={styles.card}>
          <AppText
            aria-live="polite"
            size={FONT_SIZES.caption * uiScale}
            color={COLORS.textSecondary}
            align="center"
          >
            {t(hasMissed ? 'gate.tryAnother' : 'gate.instruction')}
          </AppText>
          <View style={styles.problem}>
            <AppText
              testID="gate-problem"
              isBold
              size={sumSize}
              maxFontSizeMultiplier={MAXIMUM_SUM_FONT_SCALE}
            >
              {`${problem.left} ${problem.operator} ${problem.right} =`}
            </AppText>
            <AppText
              testID="gate-entry"
              isBold
              size={sumSize}
              maxFontSizeMultiplier={MAXIMUM_SUM_FONT_SCALE}
              color={COLORS.colorPrimary}
              align="center"
              style={styles.entry}
            >
              {digits || '?'}
            </AppText>
          </View>
        </ParentCard>
        <NumberPad onKeyPress={handleKeyPress} />
      </View>
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 20,
    width: '100%',
    maxWidth: 440,
  },
  card: { alignItems: 'center' },
  problem: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  entry: {
    minWidth: 80,
    overflow: 'hidden',
    paddingVertical: 6,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.primarySurface,
  },
});
