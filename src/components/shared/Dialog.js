import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import {
  GestureHandlerRootView,
  ScrollView,
} from 'react-native-gesture-handler';
import { COLORS, RADII, SCREEN_MARGIN } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { TapTarget } from './TapTarget';
import { useModalLock } from './useModalLock';

const PHONE_CARD_WIDTH = 360;

/** A card over the dimmed screen. A tap outside it, or Android's back button, calls `onClose`. */
export function Dialog({ onClose, testID, children }) {
  const { t } = useTranslation();
  const { insets, uiScale } = useLayout();
  const hasLock = useModalLock(onClose);
  if (!hasLock) {
    return null;
  }

  const margins = {
    paddingTop: insets.top + SCREEN_MARGIN,
    paddingBottom: insets.bottom + SCREEN_MARGIN,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.scrim, margins]}>
        <TapTarget
          label={t('common.close')}
          pressedScale={1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View
          testID={testID}
          style={[styles.card, { maxWidth: PHONE_CARD_WIDTH * uiScale }]}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    backgroundColor: COLORS.scrim,
  },
  card: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.background,
  },
  content: { gap: 16, paddingHorizontal: 16, paddingVertical: 20 },
});
