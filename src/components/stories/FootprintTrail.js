import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, PALETTE } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { Illustration } from '../shared/Illustration';

/** One footprint a page, filled up to `pageIndex`. */
export function FootprintTrail({ pageIndex, pageCount }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  return (
    <View
      accessible
      testID="page-progress"
      aria-label={t('common.step', { step: pageIndex + 1, total: pageCount })}
      style={styles.trail}
    >
      {range(pageCount).map(index => (
        <View key={index} style={styles.step}>
          <Illustration
            id="icon_footprint"
            size={20 * uiScale}
            tintColor={
              index <= pageIndex ? COLORS.colorPrimary : PALETTE.violet200
            }
            style={{
              transform: [
                { translateY: (index % 2 === 0 ? -9 : 9) * uiScale },
                { rotate: '90deg' },
              ],
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flex: 1, flexDirection: 'row', marginHorizontal: 12 },
  step: { flex: 1, alignItems: 'center' },
});
