import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAXIMUM_CONTENT_WIDTH,
  SCREEN_MARGIN,
  TONES,
  TOUCH_TARGETS,
} from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { IconButton } from './IconButton';
import { PreviousButton } from './PreviousButton';

/**
 * Previous and Next around `children`; they call `onTurn` with -1 and 1. On the
 * last page, Next shows `finishIcon` and is named `finishLabel`.
 */
export function PageControls({
  pageIndex,
  pageCount,
  finishIcon = 'icon_tick',
  finishLabel,
  testIDSuffix = 'page',
  style,
  onTurn,
  children,
}) {
  const { t } = useTranslation();
  const size = TOUCH_TARGETS.child * useLayout().uiScale;
  const isLastPage = pageIndex === pageCount - 1;
  return (
    <View style={[styles.controls, style]}>
      <PreviousButton
        testID={`previous-${testIDSuffix}`}
        size={size}
        isDisabled={pageIndex === 0}
        onPress={() => onTurn(-1)}
      />
      {children}
      <IconButton
        testID={`next-${testIDSuffix}`}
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
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
});
