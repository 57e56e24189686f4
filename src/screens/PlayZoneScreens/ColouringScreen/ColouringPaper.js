import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { ColouringPage } from '../../../components/art/ColouringPage';
import { getButtonAccessibilityProps } from '../../../components/shared/accessibilityProps';
import {
  TouchRipple,
  useTouchRipple,
} from '../../../components/shared/TouchRipple';
import { CRAYON_COLORS } from '../../../config/crayonColors';
import {
  PAGE_SIZE,
  findRegionId,
  getBlankRegionIds,
} from '../../../domain/colouring';
import { useLocalizedText } from '../../../hooks/useLocalizedText';

/**
 * Calls `onPressRegion(regionId)` at each touch-down, because small fingers
 * slide and palms rest. A screen reader's activation picks the first blank region.
 */
export function ColouringPaper({ page, fills, size, colorId, onPressRegion }) {
  const { getText } = useLocalizedText();
  const { ripple, startRipple } = useTouchRipple();
  const pressRegion = regionId => regionId && onPressRegion(regionId);
  const pressPoint = useLatestCallback(point =>
    pressRegion(findRegionId(page, point)),
  );
  const scale = size / PAGE_SIZE;
  const touch = usePanGesture({
    testID: 'colouring-gesture',
    onTouchesDown: ({ changedTouches: [{ x, y }] }) => {
      'worklet';
      startRipple({ x, y });
      scheduleOnRN(pressPoint, { x: x / scale, y: y / scale });
    },
  });
  return (
    <GestureDetector gesture={touch}>
      <View
        testID="colouring-paper"
        collapsable={false}
        {...getButtonAccessibilityProps(getText(page.title), () =>
          pressRegion(getBlankRegionIds(page, fills)[0]),
        )}
      >
        <ColouringPage page={page} fills={fills} size={size} />
        <TouchRipple ripple={ripple} color={CRAYON_COLORS[colorId]} />
      </View>
    </GestureDetector>
  );
}
