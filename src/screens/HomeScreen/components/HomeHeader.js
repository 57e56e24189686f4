import { useNavigation } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/shared/AppText';
import { Badge } from '../../../components/shared/Badge';
import { IconButton } from '../../../components/shared/IconButton';
import { Illustration } from '../../../components/shared/Illustration';
import { StarTotal } from '../../../components/shared/StarTotal';
import { ROUTES } from '../../../config/routeNames';
import { COLORS, RADII, SHADOW, TOUCH_TARGETS } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { selectHasWriteFailed } from '../../../state/selectors/appSelectors';

const NICKNAME_FONT_SIZES = { minimum: 14, maximum: 19 };
const LATIN_WIDTH_RATIO = 0.55;
/** The avatar, the star total, the parent button and their gaps, on a phone. */
const FIXED_WIDTH = 240;

/** Returns the font size at which `nickname` best fits `width` points. */
function fitNicknameSize(nickname, width) {
  const getWidthRatio = character =>
    /[ -~]/.test(character) ? LATIN_WIDTH_RATIO : 1;
  const { minimum, maximum } = NICKNAME_FONT_SIZES;
  return clamp(
    width / sumBy(Array.from(nickname), getWidthRatio),
    minimum,
    maximum,
  );
}

/** A nickname too long for `width` shrinks and is then truncated; Dino's greeting shows it whole. */
export function HomeHeader({ profile, width }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uiScale } = useLayout();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  const size = TOUCH_TARGETS.child * uiScale;
  const className = t(`classes.${profile.classLevel}`);
  const nicknameSize = fitNicknameSize(
    profile.nickname,
    width / uiScale - FIXED_WIDTH,
  );
  return (
    <View style={styles.header}>
      <View
        accessible
        testID="current-profile"
        aria-label={`${profile.nickname}, ${className}`}
        style={styles.profile}
      >
        <Illustration id={profile.avatarId} size={size - 12} />
        <View style={styles.names}>
          <AppText isBold size={nicknameSize * uiScale} numberOfLines={1}>
            {profile.nickname}
          </AppText>
          <AppText
            isBold
            size={NICKNAME_FONT_SIZES.minimum * uiScale}
            color={COLORS.colorPrimary}
            numberOfLines={1}
          >
            {className}
          </AppText>
        </View>
      </View>
      <View style={styles.spacer} />
      <StarTotal />
      <IconButton
        testID="parent-button"
        icon="icon_parent"
        label={t('parent.title')}
        size={size}
        overlay={hasWriteFailed && <Badge kind="warning" size={28} />}
        onPress={() => navigation.navigate(ROUTES.parentArea)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  profile: {
    ...SHADOW,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    paddingRight: 12,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  names: { flexShrink: 1 },
  spacer: { flexGrow: 1, marginHorizontal: -3 },
});
