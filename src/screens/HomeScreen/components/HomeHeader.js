import { useNavigation } from '@react-navigation/native';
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

export function HomeHeader({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uiScale } = useLayout();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  const size = TOUCH_TARGETS.child * uiScale;
  return (
    <View style={styles.header}>
      <View accessible testID="current-profile" style={styles.profile}>
        <Illustration id={profile.avatarId} size={size - 12} />
        <View style={styles.names}>
          <AppText isBold size={19 * uiScale} numberOfLines={1}>
            {profile.nickname}
          </AppText>
          <AppText
            isBold
            size={15 * uiScale}
            color={COLORS.colorPrimary}
            numberOfLines={1}
          >
            {t(`classes.${profile.classLevel}`)}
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
    paddingRight: 16,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  names: { flexShrink: 1 },
  spacer: { flexGrow: 1, marginHorizontal: -3 },
});
