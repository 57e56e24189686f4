import { StyleSheet, View } from 'react-native';
import { COLORS, SCREEN_MARGIN, TOUCH_TARGETS } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Backdrop } from './Backdrop';

const LONG_TITLE_LENGTH = 12;

function ScreenTitle({ title, subtitle }) {
  const { uiScale, width } = useLayout();
  const longTitleSize = width < 360 ? 17 : 20;
  const size = title.length > LONG_TITLE_LENGTH ? longTitleSize : 24;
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
 * `headerRight`. With `isScrollable`, the children reach under the home bar
 * and add that inset to their own scrolling content.
 */
export function ChildScreenLayout({
  backdrop,
  background,
  title,
  subtitle,
  headerCenter,
  headerRight,
  isScrollable = false,
  testID,
  children,
}) {
  const { insets, uiScale, isCompact } = useLayout();
  const padding = {
    paddingTop: insets.top + (isCompact ? 2 : 8) * uiScale,
    paddingBottom: isScrollable ? 0 : insets.bottom,
  };
  return (
    <View testID={testID} style={styles.screen}>
      {background ?? <Backdrop id={backdrop} />}
      <View style={[styles.content, padding]}>
        <View
          style={[
            styles.header,
            { paddingHorizontal: SCREEN_MARGIN * uiScale },
          ]}
        >
          <BackButton size={TOUCH_TARGETS.child * uiScale} />
          <View style={styles.headerCenter}>
            {title ? (
              <ScreenTitle title={title} subtitle={subtitle} />
            ) : (
              headerCenter
            )}
          </View>
          {headerRight}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.background },
  content: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, zIndex: 1 },
  headerCenter: { flex: 1 },
});
