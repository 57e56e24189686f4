import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import {
  COLORS,
  GRADIENTS,
  MAXIMUM_CONTENT_WIDTH,
  MAXIMUM_FONT_SCALE,
  RADII,
  SCREEN_MARGIN,
} from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { MaximumFontScaleContext } from '../shared/AppText';
import { Gradient } from '../shared/Gradient';
import { Illustration } from '../shared/Illustration';
import { LightStatusBar } from '../shared/LightStatusBar';

const MAXIMUM_BAR_FONT_SCALE = 1.3;
const HEADER_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const MEADOW_ASPECT_RATIO = 900 / 360;

/** The centred column that a parent screen's header, content and footer share. */
export const COLUMN_STYLE = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAXIMUM_CONTENT_WIDTH,
  paddingHorizontal: SCREEN_MARGIN,
};

/**
 * The background and gradient `header` of a parent screen, around a scroll view
 * whose text follows the system size. `header` and `footer` do not scroll, so
 * their text grows less. Give the scroll view `automaticallyAdjustKeyboardInsets`:
 * on iOS that scrolls the caret into view, which resizing it would not do.
 */
export function ParentScreenFrame({ header, footer, testID, children }) {
  const { insets, width } = useLayout();
  return (
    <MaximumFontScaleContext value={MAXIMUM_BAR_FONT_SCALE}>
      <View testID={testID} style={styles.screen}>
        <LightStatusBar />
        <Gradient colors={GRADIENTS.warm} style={StyleSheet.absoluteFill} />
        {width > MAXIMUM_CONTENT_WIDTH && (
          <Illustration
            id="scenery_meadow"
            width={width}
            height={width / MEADOW_ASPECT_RATIO}
            style={styles.meadow}
          />
        )}
        <View style={[styles.header, { paddingTop: insets.top + 8 }]}>
          <Gradient
            colors={GRADIENTS.header}
            {...HEADER_GRADIENT}
            style={StyleSheet.absoluteFill}
          />
          {header}
        </View>
        {/* Android does not resize an edge-to-edge window for the keyboard. */}
        <KeyboardAvoidingView
          enabled={Platform.OS === 'android'}
          behavior="padding"
          style={styles.screen}
        >
          <MaximumFontScaleContext value={MAXIMUM_FONT_SCALE}>
            {children}
          </MaximumFontScaleContext>
        </KeyboardAvoidingView>
        {footer && (
          <View style={[styles.footer, { paddingBottom: insets.bottom + 10 }]}>
            <View style={COLUMN_STYLE}>{footer}</View>
          </View>
        )}
      </View>
    </MaximumFontScaleContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  meadow: { position: 'absolute', bottom: 0 },
  header: {
    gap: 8,
    overflow: 'hidden',
    paddingBottom: 8,
    borderBottomLeftRadius: RADII.childCard,
    borderBottomRightRadius: RADII.childCard,
  },
  footer: {
    paddingTop: 10,
    borderTopWidth: 2,
    borderTopColor: COLORS.surfaceBorder,
    backgroundColor: COLORS.surface,
  },
});
