import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  COLORS,
  MAXIMUM_CONTENT_WIDTH,
  PALETTE,
  SCREEN_MARGIN,
  TONES,
  TOUCH_TARGETS,
} from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { IconButton } from '../shared/IconButton';
import { Illustration } from '../shared/Illustration';
import { PreviousButton } from '../shared/PreviousButton';

function FootprintTrail({ pageIndex, pageCount }) {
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

/** Previous and Next around one footprint a page. On the last page Next shows `finishIcon`. */
export function PageControls({
  pageIndex,
  pageCount,
  finishIcon = 'icon_tick',
  finishLabel,
  onTurn,
}) {
  const { t } = useTranslation();
  const size = TOUCH_TARGETS.child * useLayout().uiScale;
  const isFirstPage = pageIndex === 0;
  const isLastPage = pageIndex === pageCount - 1;
  return (
    <View style={styles.controls}>
      <PreviousButton
        testID="previous-page"
        size={size}
        isDisabled={isFirstPage}
        onPress={() => onTurn(-1)}
      />
      <FootprintTrail pageIndex={pageIndex} pageCount={pageCount} />
      <IconButton
        testID="next-page"
        icon={isLastPage ? finishIcon : 'icon_next'}
        label={isLastPage ? finishLabel : t('common.next')}
        size={size}
        tone={TONES.action}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  trail: { flex: 1, flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center' },
});
