import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Badge } from '../../../components/shared/Badge';
import { Illustration } from '../../../components/shared/Illustration';
import { RaisedButton } from '../../../components/shared/RaisedButton';
import { StarRow } from '../../../components/shared/StarRow';
import { TONES } from '../../../config/theme';
import { useOpenContent } from '../../../hooks/useOpenContent';

const DAYS_BY_KIND = {
  story: { dayNumber: 1, illustration: 'book', tone: TONES.blue },
  lesson: { dayNumber: 2, illustration: 'jigsaw', tone: TONES.pink },
};

function getBadgeKind({ lockReason, isCompleted, stars }, isNext) {
  if (lockReason) {
    return 'locked';
  }
  if (isNext) {
    return 'next';
  }
  return isCompleted && stars === 0 ? 'completed' : null;
}

/** Opens one day of a story. `status` comes from useContentStatus. */
export function DayTile({ status, storyTitle, isNext, scale }) {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  const { item, stars } = status;
  const { dayNumber, illustration, tone } = DAYS_BY_KIND[item.kind];
  const title = t(`englishStories.day${dayNumber}`);
  const badge = getBadgeKind(status, isNext);
  const label = [
    storyTitle,
    title,
    stars > 0 && t('common.starCount', { stars }),
    badge && t(`common.badge.${badge}`),
  ];
  return (
    <RaisedButton
      testID={`item-${item.id}`}
      label={label.filter(Boolean).join(', ')}
      tone={isNext ? TONES.accent : tone}
      radius={18 * scale}
      style={styles.tile}
      faceStyle={{ height: 76 * scale }}
      overlay={
        <>
          {stars > 0 && (
            <StarRow
              stars={stars}
              size={20 * scale}
              style={[styles.stars, { top: -11 * scale }]}
            />
          )}
          {badge && <Badge kind={badge} size={28 * scale} />}
        </>
      }
      onPress={() => openContent(item)}
    >
      <Illustration id={illustration} size={46 * scale} />
      <AppText isBold size={15 * scale}>
        {title}
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  stars: { position: 'absolute', left: 0, right: 0 },
});
