import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import {
  COLORS,
  FONT_SIZES,
  GRADIENTS,
  MAXIMUM_CONTENT_WIDTH,
  RADII,
  SCREEN_MARGIN,
} from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText, MaximumFontScaleContext } from '../shared/AppText';
import { BackButton } from '../shared/BackButton';
import { Gradient } from '../shared/Gradient';
import { Illustration } from '../shared/Illustration';
import { LightStatusBar } from '../shared/LightStatusBar';
import { useIsTextCramped } from './useIsTextCramped';

const MAXIMUM_BODY_FONT_SCALE = 2;
const MAXIMUM_TITLE_FONT_SCALE = 1.3;
const HEADER_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

function ParentHeader({ title, subtitle, illustration, hasBackButton }) {
  const { insets, isCompact } = useLayout();
  const isTextCramped = useIsTextCramped();
  return (
    <View style={[styles.header, { paddingTop: insets.top + 8 }]}>
      <Gradient
        colors={GRADIENTS.header}
        {...HEADER_GRADIENT}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.headerRow}>
        {hasBackButton && <BackButton size={48} />}
        <MaximumFontScaleContext value={MAXIMUM_TITLE_FONT_SCALE}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              isBold
              size={isCompact ? 22 : FONT_SIZES.title}
              color={COLORS.textInverse}
            >
              {title}
            </AppText>
            {subtitle && (
              <AppText size={FONT_SIZES.caption} color={COLORS.textInverse}>
                {subtitle}
              </AppText>
            )}
          </View>
        </MaximumFontScaleContext>
        {!isTextCramped && (
          <Illustration id={illustration} size={isCompact ? 60 : 84} />
        )}
      </View>
    </View>
  );
}

/**
 * A parent screen: a gradient header over a scrolling column that stays clear
 * of the keyboard and whose text follows the system size.
 */
export function ParentScreenLayout({
  title,
  subtitle,
  illustration = 'dino_read',
  hasBackButton = true,
  scrollRef,
  testID,
  children,
}) {
  const { insets } = useLayout();
  return (
    <MaximumFontScaleContext value={MAXIMUM_BODY_FONT_SCALE}>
      <View testID={testID} style={styles.screen}>
        <LightStatusBar />
        <Gradient colors={GRADIENTS.warm} style={StyleSheet.absoluteFill} />
        <ParentHeader
          title={title}
          subtitle={subtitle}
          illustration={illustration}
          hasBackButton={hasBackButton}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + 24 },
            ]}
          >
            {children}
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </MaximumFontScaleContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    overflow: 'hidden',
    paddingBottom: 8,
    borderBottomLeftRadius: RADII.childCard,
    borderBottomRightRadius: RADII.childCard,
  },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 12,
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
  },
  titles: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: 12,
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    padding: SCREEN_MARGIN,
  },
});
