import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Caption } from '../../../../components/parent/Caption';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { FONT_SIZES } from '../../../../config/theme';
import { getRecentMeanScore } from '../../../../domain/recentScores';
import { useServices } from '../../../../hooks/useServices';
import {
  selectDailyScores,
  selectStarTotal,
} from '../../../../state/selectors/progressSelectors';

function Statistic({ icon, value, label, testID }) {
  return (
    <View accessible testID={testID} style={styles.statistic}>
      <View style={styles.value}>
        {icon && <Illustration id={icon} size={24} />}
        <AppText isBold size={22}>
          {value}
        </AppText>
      </View>
      <Caption>{label}</Caption>
    </View>
  );
}

export function ProfileSummary({ profile }) {
  const { t } = useTranslation();
  const { getTime } = useServices();
  const stars = useSelector(selectStarTotal);
  const meanScore = getRecentMeanScore(
    useSelector(selectDailyScores),
    getTime(),
  );
  const className = t(`classes.${profile.classLevel}`);

  return (
    <ParentCard style={styles.card}>
      <View style={styles.child}>
        <Illustration id={profile.avatarId} size={52} />
        <View style={styles.names}>
          <AppText isBold size={FONT_SIZES.label}>
            {profile.nickname}
          </AppText>
          <Caption>{t('hub.course', { className })}</Caption>
        </View>
      </View>
      <View style={styles.statistics}>
        <Statistic
          testID="report-stars"
          icon="icon_star"
          value={stars}
          label={t('report.stars')}
        />
        {meanScore !== null && (
          <Statistic
            testID="report-mean-score"
            value={meanScore}
            label={t('report.meanScore')}
          />
        )}
      </View>
    </ParentCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  child: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
  names: { flexShrink: 1 },
  statistics: { flexDirection: 'row', gap: 12 },
  statistic: { alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
