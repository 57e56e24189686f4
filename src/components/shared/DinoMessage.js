import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SCREEN_MARGIN, SHADOW } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Dino } from './Dino';

/** A centred card on which Dino explains a state. `children` are its buttons. */
export function DinoMessage({ pose, title, message, testID, children }) {
  const { uiScale, isCompact } = useLayout();
  return (
    <View style={styles.area}>
      <View testID={testID} style={[styles.card, { maxWidth: 340 * uiScale }]}>
        <Dino pose={pose} size={(isCompact ? 150 : 200) * uiScale} />
        <AppText role="heading" isBold size={24 * uiScale} align="center">
          {title}
        </AppText>
        {message && (
          <AppText
            size={17 * uiScale}
            color={COLORS.textSecondary}
            align="center"
          >
            {message}
          </AppText>
        )}
        {children && <View style={styles.buttons}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
  },
  card: {
    ...SHADOW,
    width: '100%',
    alignItems: 'center',
    gap: 8,
    padding: 20,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.surface,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    marginTop: 8,
  },
});
