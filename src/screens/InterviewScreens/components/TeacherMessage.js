import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import {
  COLORS,
  PALETTE,
  RADII,
  SCREEN_MARGIN,
  SHADOW,
} from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useTeacherSpeech } from '../hooks/useTeacherSpeech';
import { Teacher } from './Teacher';

/** The teacher at her desk, saying `clip` with the caption `message`. `children` are the buttons. */
export function TeacherMessage({ pose, message, clip, testID, children }) {
  const { uiScale, isCompact } = useLayout();
  const teacherSize = (isCompact ? 190 : 270) * uiScale;
  useTeacherSpeech([clip]);
  return (
    <View testID={testID} style={[styles.area, { maxWidth: 400 * uiScale }]}>
      <Teacher
        pose={pose}
        size={teacherSize}
        style={{ marginBottom: -teacherSize * 0.07 }}
      />
      <View style={styles.deskTop} />
      <View style={[styles.desk, { padding: 12 * uiScale }]}>
        <View style={styles.caption}>
          <AppText isBold size={(isCompact ? 18 : 21) * uiScale} align="center">
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    width: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  deskTop: {
    alignSelf: 'stretch',
    height: 18,
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.brown500,
  },
  desk: {
    ...SHADOW,
    alignSelf: 'stretch',
    marginHorizontal: 10,
    borderBottomLeftRadius: RADII.childCard,
    borderBottomRightRadius: RADII.childCard,
    backgroundColor: PALETTE.brown200,
  },
  caption: {
    padding: 14,
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.surface,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
    marginTop: 20,
  },
});
