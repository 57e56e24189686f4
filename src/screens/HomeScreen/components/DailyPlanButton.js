import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import { RaisedButton } from '../../../components/shared/RaisedButton';
import { ROUTES } from '../../../config/routeNames';
import { COLORS, RADII, TONES } from '../../../config/theme';
import { PLAN_SLOTS } from '../../../domain/dailyPlanProgress';

/** Opens today's plan, and shows a footprint for each of its `doneCount` finished steps. */
export function DailyPlanButton({ doneCount, size, isNarrow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = PLAN_SLOTS.length;
  const title = t('dailyPlan.title');
  const markSize = size * (isNarrow ? 0.24 : 0.3);
  return (
    <RaisedButton
      testID="daily-plan-button"
      label={`${title}, ${t('dailyPlan.progress', { done: doneCount, total })}`}
      tone={TONES.primary}
      radius={size * 0.38}
      style={styles.button}
      faceStyle={[styles.face, { gap: size * (isNarrow ? 0.04 : 0.16) }]}
      onPress={() => navigation.navigate(ROUTES.dailyPlan)}
    >
      <Illustration
        id="icon_daily_plan"
        size={size * (isNarrow ? 0.7 : 0.84)}
      />
      <View style={styles.labels}>
        <AppText
          isBold
          size={size * (isNarrow ? 0.22 : 0.3)}
          color={TONES.primary.text}
          numberOfLines={1}
        >
          {title}
        </AppText>
        <View style={styles.marks}>
          {PLAN_SLOTS.map((slot, index) => (
            <View
              key={slot}
              style={[
                styles.mark,
                { width: markSize, height: markSize },
                index < doneCount && styles.doneMark,
              ]}
            >
              {index < doneCount && (
                <Illustration
                  id="icon_footprint"
                  size={markSize * 0.8}
                  tintColor={COLORS.textPrimary}
                />
              )}
            </View>
          ))}
        </View>
      </View>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  face: {
    flexDirection: 'row',
    borderWidth: 3,
    borderColor: COLORS.surface,
  },
  labels: { flexShrink: 1, gap: 3 },
  marks: { flexDirection: 'row', gap: 4 },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: TONES.primary.edge,
  },
  doneMark: { backgroundColor: COLORS.colorAccent },
});
