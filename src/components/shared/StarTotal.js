import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS, RADII, SHADOW, TOUCH_TARGETS } from '../../config/theme';
import { SPEECH } from '../../content/sounds';
import { useAudio } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { selectStarTotal } from '../../state/selectors/progressSelectors';
import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { TapTarget } from './TapTarget';

export function StarTotal() {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  const { speakClips } = useAudio();
  const stars = useSelector(selectStarTotal);
  return (
    <TapTarget
      testID="star-total"
      label={t('common.starCount', { stars })}
      onPress={() => speakClips(SPEECH.starTotal)}
      style={[styles.target, { minHeight: TOUCH_TARGETS.child * uiScale }]}
    >
      <View style={[styles.pill, { height: 48 * uiScale }]}>
        <Illustration id="icon_star" size={32 * uiScale} />
        <AppText isBold size={22 * uiScale}>
          {stars}
        </AppText>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    ...SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
