import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import { RaisedButton } from '../../../components/shared/RaisedButton';
import { COLORS, PALETTE, RADII, TONES } from '../../../config/theme';
import { STEP_TOPICS } from '../../../content/dailyPlan';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { describeStep } from '../describeStep';
import { StepPicture } from './StepPicture';

const REFERENCE_HEIGHT = 104;
const NEXT_TONE = { face: PALETTE.yellow200, edge: TONES.accent.edge };

export function StepCard({ step, isNext, height }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getText } = useLocalizedText();
  const { title, routeName } = describeStep(step);
  const topic = getText(STEP_TOPICS[step.topic].title);
  const scale = height / REFERENCE_HEIGHT;
  const label = [
    topic,
    getText(title),
    step.isDone && t('common.badge.completed'),
    isNext && t('common.badge.next'),
  ];
  return (
    <RaisedButton
      testID={`plan-step-${step.slot}`}
      label={label.filter(Boolean).join(', ')}
      tone={isNext ? NEXT_TONE : TONES.surface}
      radius={RADII.childCard * scale}
      style={{ height }}
      faceStyle={[
        styles.face,
        { gap: 12 * scale, paddingHorizontal: 9 * scale },
      ]}
      onPress={() => navigation.navigate(routeName, step.params)}
    >
      <StepPicture step={step} size={82 * scale} />
      <View style={styles.titles}>
        <AppText isBold size={24 * scale}>
          {topic}
        </AppText>
        <AppText
          size={Math.max(14, 16 * scale)}
          color={COLORS.textSecondary}
          numberOfLines={2}
        >
          {getText(title)}
        </AppText>
      </View>
      {isNext && (
        <View style={[styles.play, { width: 66 * scale, height: 70 * scale }]}>
          <Illustration id="icon_play" size={40 * scale} />
        </View>
      )}
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row' },
  titles: { flex: 1 },
  play: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderBottomWidth: 4,
    borderColor: TONES.action.edge,
    backgroundColor: TONES.action.face,
  },
});
