import dayjs from 'dayjs';
import findLast from 'lodash/findLast';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Caption } from '../../../../components/parent/Caption';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { AppText } from '../../../../components/shared/AppText';
import { COLORS, FONT_SIZES, PALETTE, RADII } from '../../../../config/theme';
import {
  RECENT_DAY_COUNT,
  listRecentScores,
} from '../../../../domain/recentScores';
import { useServices } from '../../../../hooks/useServices';
import { selectDailyScores } from '../../../../state/selectors/progressSelectors';

const GRID_SCORES = [0, 50, 100];
const PLOT_HEIGHT = 100;
const LABEL_WIDTH = 40;
const LABEL_HEIGHT = 18;
const MINIMUM_BAR_HEIGHT = 4;

const getHeight = score => (PLOT_HEIGHT * score) / 100;

/** Fourteen columns leave no room to grow, so labels ignore the system text size. */
function ChartLabel({ isHighlighted, ...textProps }) {
  return (
    <AppText
      isBold={isHighlighted}
      size={FONT_SIZES.chart}
      color={isHighlighted ? COLORS.colorPrimary : COLORS.textSecondary}
      align="center"
      maxFontSizeMultiplier={1}
      style={styles.label}
      {...textProps}
    />
  );
}

function DayColumn({ date, score, isToday, isScoreShown }) {
  const { t } = useTranslation();
  const label = t(
    score === null ? 'report.chart.dayWithoutPlay' : 'report.chart.day',
    {
      date: dayjs(date).format(t('report.chart.dateFormat')),
      score,
    },
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <View style={styles.plot}>
        {isScoreShown && (
          <View style={styles.scoreBox}>
            <ChartLabel isHighlighted style={styles.score}>
              {score}
            </ChartLabel>
          </View>
        )}
        {score === null ? (
          <View style={styles.dot} />
        ) : (
          <View
            style={[
              styles.bar,
              isToday && styles.todayBar,
              { height: Math.max(getHeight(score), MINIMUM_BAR_HEIGHT) },
            ]}
          />
        )}
      </View>
      <ChartLabel isHighlighted={isToday}>{dayjs(date).date()}</ChartLabel>
      {isToday && (
        <ChartLabel isHighlighted>{t('report.chart.today')}</ChartLabel>
      )}
    </View>
  );
}

export function ScoreChart() {
  const { t } = useTranslation();
  const { getTime } = useServices();
  const days = listRecentScores(useSelector(selectDailyScores), getTime());
  const latestPlayedDay = findLast(days, ({ score }) => score !== null);

  return (
    <ParentCard
      testID="score-chart"
      title={t('report.chart.title')}
      caption={t('report.chart.caption', { dayCount: RECENT_DAY_COUNT })}
    >
      <View>
        {GRID_SCORES.map(score => (
          <View
            key={score}
            aria-hidden
            style={[
              styles.gridRow,
              { top: LABEL_HEIGHT / 2 + getHeight(100 - score) },
            ]}
          >
            <ChartLabel align="right" style={styles.axisLabel}>
              {score}
            </ChartLabel>
            <View style={styles.gridLine} />
          </View>
        ))}
        <View style={styles.columns}>
          {days.map(day => (
            <DayColumn
              key={day.date}
              {...day}
              isToday={day === days.at(-1)}
              isScoreShown={day === latestPlayedDay}
            />
          ))}
        </View>
      </View>
      <Caption>
        {t(latestPlayedDay ? 'report.chart.legend' : 'report.chart.empty')}
      </Caption>
    </ParentCard>
  );
}

const styles = StyleSheet.create({
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  axisLabel: { width: 22 },
  gridLine: { flex: 1, height: 1, backgroundColor: COLORS.surfaceBorder },
  columns: { flexDirection: 'row', marginLeft: 25 },
  column: { flex: 1, minWidth: 0, alignItems: 'center' },
  plot: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginBottom: 4,
  },
  label: { width: LABEL_WIDTH },
  scoreBox: { width: LABEL_WIDTH, alignItems: 'center' },
  score: { backgroundColor: COLORS.surface },
  bar: {
    width: '66%',
    maxWidth: 20,
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.blue500,
  },
  todayBar: { backgroundColor: COLORS.colorPrimary },
  dot: {
    width: 5,
    height: 5,
    marginBottom: 2,
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.gray700,
  },
});
