import { StyleSheet, View } from 'react-native';
import {
  COLORS,
  RADII,
  SCREEN_MARGIN,
  SHADOW,
  TOUCH_TARGETS,
} from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Backdrop } from './Backdrop';

const LONG_TITLE_LENGTH = 12;
const PANEL_OVERLAP = 4;

function ScreenTitle({ title, subtitle, hasHeaderRight }) {
  const { uiScale, width } = useLayout();
  const isNarrow = width < 360 && hasHeaderRight;
  const [longTitleSize, shortTitleSize] = isNarrow ? [17, 20] : [20, 24];
  const size =
    title.length > LONG_TITLE_LENGTH ? longTitleSize : shortTitleSize;
  return (
    <View>
      <AppText role="heading" isBold size={size * uiScale} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle && (
        <AppText size={15 * uiScale} numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

/**
 * A child screen: the illustration `backdrop` (or a `background` element) and a
 * top bar with Back, then `title` and `subtitle` or `headerCenter`, then
 * `headerRight`, with `headerBottom` as a second row. With `isScrollable`, the
 * children reach under the home bar and add that inset to their own scrolling
 * content, and a titled top bar is an opaque panel for them to scroll under.
 */
export function ChildScreenLayout({
  backdrop,
  background,
  title,
  subtitle,
  headerCenter,
  headerRight,
  headerBottom,
  isScrollable = false,
  testID,
  children,
}) {
  const { insets, uiScale, isCompact } = useLayout();
  const hasHeaderPanel = isScrollable && Boolean(title);
  const paddingTop = insets.top + (isCompact ? 2 : 8) * uiScale;
  const paddingBottom = isScrollable ? 0 : insets.bottom;
  return (
    <View testID={testID} style={styles.screen}>
      {background ?? <Backdrop id={backdrop} />}
      <View style={[styles.content, { paddingBottom }]}>
        <View
          style={[
            styles.header,
            hasHeaderPanel && styles.headerPanel,
            { paddingTop },
          ]}
        >
          <View
            style={[
              styles.headerRow,
              { paddingHorizontal: SCREEN_MARGIN * uiScale },
            ]}
          >
            <BackButton size={TOUCH_TARGETS.child * uiScale} />
            <View style={styles.headerCenter}>
              {title ? (
                <ScreenTitle
                  title={title}
                  subtitle={subtitle}
                  hasHeaderRight={Boolean(headerRight)}
                />
              ) : (
                headerCenter
              )}
            </View>
            {headerRight}
          </View>
          {headerBottom}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.background },
  content: { flex: 1 },
  header: { zIndex: 1 },
  headerPanel: {
    ...SHADOW,
    // The overlap starts the scroll view behind the rounded corners.
    marginBottom: -PANEL_OVERLAP,
    paddingBottom: 6,
    borderBottomLeftRadius: RADII.parentCard,
    borderBottomRightRadius: RADII.parentCard,
    backgroundColor: COLORS.background,
  },
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  headerCenter: { flex: 1 },
});
