import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { TapTarget } from '../../../../components/shared/TapTarget';
import { COLORS, FONT_SIZES, TOUCH_TARGETS } from '../../../../config/theme';

const EXPANSION_COUNT = 12;

/** Renders the first `initialCount` of `items`, and more at each tap. `style` lays them out. */
export function ExpandableList({
  items,
  initialCount,
  renderItem,
  style,
  testID,
}) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(initialCount);
  const hiddenCount = items.length - shownCount;
  const label = t('report.showMore', { hiddenCount });
  return (
    <View testID={testID}>
      <View style={[styles.items, style]}>
        {items.slice(0, shownCount).map(renderItem)}
      </View>
      {hiddenCount > 0 && (
        <TapTarget
          testID={`${testID}-more`}
          label={label}
          style={styles.button}
          onPress={() => setShownCount(shownCount + EXPANSION_COUNT)}
        >
          <AppText isBold size={FONT_SIZES.caption} color={COLORS.colorPrimary}>
            {label}
          </AppText>
        </TapTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  items: { gap: 6 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGETS.parent,
  },
});
