import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Badge } from '../../../components/shared/Badge';
import { Illustration } from '../../../components/shared/Illustration';
import { RaisedButton } from '../../../components/shared/RaisedButton';
import { StarRow } from '../../../components/shared/StarRow';
import { LADDER_PASS_COUNT } from '../../../config/constants';
import { COLORS, PALETTE, TONES } from '../../../config/theme';
import { useLocalizedText } from '../../../hooks/useLocalizedText';

const LOOKS = {
  passed: { tone: TONES.green, badge: 'completed' },
  current: {
    tone: { face: PALETTE.yellow200, edge: COLORS.colorAccentDark },
    badge: 'next',
  },
  subscription: { tone: TONES.violet, badge: 'locked' },
  unreached: { tone: { face: COLORS.surface, edge: PALETTE.gray700 } },
};

/** One footprint for each correct answer that the next level needs. */
function PassedSteps({ passedCount, size }) {
  return (
    <View testID={`passed-count-${passedCount}`} style={styles.steps}>
      {range(LADDER_PASS_COUNT).map(index => (
        <Illustration
          key={index}
          id={index < passedCount ? 'icon_step_done' : 'icon_step_ahead'}
          size={size}
        />
      ))}
    </View>
  );
}

/** The card beside a rung. `state` is a result of getLevelState. */
export function LevelCard({ item, state, stars, passedCount, scale, onPress }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { tone, badge } = LOOKS[state];
  const title = getText(item.title);
  const stateText = t(`practice.state.${state}`, {
    passedCount,
    total: LADDER_PASS_COUNT,
  });
  // Further out than a Badge's default, to clear a title that fills the card.
  const badgePosition = { top: -12 * scale, right: -8 * scale };
  const hasStars = state === 'passed' && stars > 0;
  return (
    <RaisedButton
      testID={`level-${item.ladderLevel}-${state}`}
      label={[
        t('practice.level', { level: item.ladderLevel }),
        title,
        stateText,
        hasStars && t('common.starCount', { stars }),
      ]
        .filter(Boolean)
        .join(', ')}
      tone={tone}
      radius={24 * scale}
      style={[styles.card, { height: 88 * scale }]}
      faceStyle={[
        styles.face,
        { gap: 6 * scale, paddingHorizontal: 8 * scale },
      ]}
      overlay={
        badge && <Badge kind={badge} size={28 * scale} style={badgePosition} />
      }
      onPress={onPress}
    >
      <Illustration
        id={item.illustration}
        size={54 * scale}
        style={state === 'unreached' && styles.faded}
      />
      <View style={styles.details}>
        <AppText
          isBold
          size={16 * scale}
          color={
            state === 'unreached' ? COLORS.textSecondary : COLORS.textPrimary
          }
          numberOfLines={2}
        >
          {title}
        </AppText>
        {state === 'current' && (
          <PassedSteps passedCount={passedCount} size={20 * scale} />
        )}
        {hasStars && <StarRow stars={stars} size={20 * scale} />}
        {state === 'subscription' && (
          <AppText size={13 * scale}>{stateText}</AppText>
        )}
      </View>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  faded: { opacity: 0.35 },
  face: { flexDirection: 'row' },
  details: { flex: 1, alignItems: 'flex-start', gap: 3 },
  steps: { flexDirection: 'row', gap: 2 },
});
