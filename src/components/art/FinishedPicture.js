import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { COLORS, PALETTE, SHADOW, TONES } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { BackButton } from '../shared/BackButton';
import { CelebrationLayout } from '../shared/CelebrationLayout';
import { Dino } from '../shared/Dino';
import { IconButton } from '../shared/IconButton';

/** Shows a finished picture in a frame. `renderPicture(width)` draws it; `clip` is Dino's praise. */
export function FinishedPicture({
  backdrop,
  title,
  clip,
  renderPicture,
  onResume,
}) {
  const { t } = useTranslation();
  const { width, safeHeight, uiScale } = useLayout();

  return (
    <CelebrationLayout
      testID="finished-picture"
      backdrop={backdrop}
      title={title}
      clip={clip}
    >
      <Animated.View entering={ZoomIn}>
        <View style={[styles.frame, { borderWidth: 10 * uiScale }]}>
          {renderPicture(Math.min(width * 0.76, safeHeight * 0.5))}
        </View>
      </Animated.View>
      <View style={styles.buttons}>
        <Dino pose="cheer" size={Math.min(width * 0.36, 150 * uiScale)} />
        <IconButton
          testID="resume-picture"
          icon="crayon"
          label={t('artToys.keepGoing')}
          size={72 * uiScale}
          onPress={onResume}
        />
        <BackButton
          testID="another-picture"
          icon="icon_next"
          label={t('artToys.anotherPicture')}
          size={80 * uiScale}
          tone={TONES.action}
        />
      </View>
    </CelebrationLayout>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...SHADOW,
    padding: 5,
    borderRadius: 14,
    borderColor: PALETTE.brown500,
    backgroundColor: COLORS.surface,
    transform: [{ rotate: '-2deg' }],
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
