import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import {
  COLORS,
  FONT_SIZES,
  SCREEN_MARGIN,
  TOUCH_TARGETS,
} from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../shared/AppText';
import { BackButton } from '../shared/BackButton';
import { Illustration } from '../shared/Illustration';
import { COLUMN_STYLE, ParentScreenFrame } from './ParentScreenFrame';
import { useIsTextCramped } from './useIsTextCramped';

function TitleRow({ title, subtitle, illustration, hasBackButton }) {
  const { isCompact, uiScale } = useLayout();
  const isTextCramped = useIsTextCramped();
  return (
    <View style={styles.titleRow}>
      {hasBackButton && <BackButton size={TOUCH_TARGETS.parent} />}
      <View style={styles.titles}>
        <AppText
          role="heading"
          isBold
          size={isCompact ? 22 : FONT_SIZES.title * uiScale}
          color={COLORS.textInverse}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText
            size={FONT_SIZES.caption * uiScale}
            color={COLORS.textInverse}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {!isTextCramped && (
        <Illustration id={illustration} size={isCompact ? 60 : 84 * uiScale} />
      )}
    </View>
  );
}

/** A parent screen with a title over a scrolling column of cards. `footer` stays in view below it. */
export function ParentScreenLayout({
  title,
  subtitle,
  illustration = 'dino_read',
  hasBackButton = true,
  footer,
  scrollRef,
  testID,
  children,
}) {
  const { insets, uiScale } = useLayout();
  const spacing = {
    gap: 12 * uiScale,
    paddingTop: SCREEN_MARGIN * uiScale,
    paddingBottom: insets.bottom + 24,
  };
  return (
    <ParentScreenFrame
      testID={testID}
      footer={footer}
      header={
        <TitleRow
          title={title}
          subtitle={subtitle}
          illustration={illustration}
          hasBackButton={hasBackButton}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, spacing]}
      >
        {children}
      </ScrollView>
    </ParentScreenFrame>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  titles: { flex: 1 },
  content: { ...COLUMN_STYLE, flexGrow: 1 },
});
