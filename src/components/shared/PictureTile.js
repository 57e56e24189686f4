import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, TILE_COLORS, TONES } from '../../config/theme';
import { AppText, CHINESE_PATTERN } from './AppText';
import { Badge } from './Badge';
import { Illustration } from './Illustration';
import { RaisedButton } from './RaisedButton';
import { StarRow } from './StarRow';

export const TILE_ASPECT_RATIO = 1.1;
const REFERENCE_WIDTH = 136;
const TITLE_SIZES = { chinese: 18, latin: 15.5 };
const NEXT_TONE = { face: COLORS.surface, edge: TONES.accent.edge };

/**
 * A menu card: a picture (`illustration`, or `children`) on a tinted ground,
 * over `title` and an optional `caption`. `badge` is a Badge kind; `stars`
 * above 0 are shown on the top edge.
 */
export function PictureTile({
  title,
  caption,
  illustration,
  width,
  colorIndex = 0,
  stars = 0,
  badge,
  style,
  children,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const scale = width / REFERENCE_WIDTH;
  const isNext = badge === 'next';
  const starsInset = badge ? 30 * scale : 0;
  const groundColor = TILE_COLORS[colorIndex % TILE_COLORS.length];
  const titleSize =
    TITLE_SIZES[CHINESE_PATTERN.test(title) ? 'chinese' : 'latin'];
  const label = [
    title,
    caption,
    stars > 0 && t('common.starCount', { stars }),
    badge && t(`common.badge.${badge}`),
  ];
  return (
    <RaisedButton
      label={label.filter(Boolean).join(', ')}
      tone={isNext ? NEXT_TONE : TONES.surface}
      radius={26 * scale}
      style={[{ width, minHeight: width * TILE_ASPECT_RATIO }, style]}
      faceStyle={[
        { borderWidth: 4 * scale, padding: 4 * scale },
        isNext ? styles.nextFace : styles.face,
      ]}
      overlay={
        <>
          {stars > 0 && (
            <StarRow
              stars={stars}
              size={28 * scale}
              style={[styles.stars, { top: -15 * scale, right: starsInset }]}
            />
          )}
          {badge && <Badge kind={badge} size={40 * scale} />}
        </>
      }
      {...buttonProps}
    >
      <View
        style={[
          styles.ground,
          { height: 92 * scale, borderRadius: 19 * scale },
          { backgroundColor: groundColor },
        ]}
      >
        {children ?? <Illustration id={illustration} size={86 * scale} />}
      </View>
      <View style={styles.titles}>
        <AppText isBold size={titleSize * scale} align="center">
          {title}
        </AppText>
        {caption && (
          <AppText
            size={13 * scale}
            color={COLORS.textSecondary}
            align="center"
          >
            {caption}
          </AppText>
        )}
      </View>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  face: { borderColor: COLORS.surface },
  nextFace: { borderColor: COLORS.colorAccent },
  ground: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  titles: { flexGrow: 1, justifyContent: 'center', paddingTop: 2 },
  stars: { position: 'absolute', left: 0 },
});
