import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { ColouringPage } from '../../../components/art/ColouringPage';
import { getButtonAccessibilityProps } from '../../../components/shared/TapTarget';
import {
  PAGE_SIZE,
  findRegionId,
  getBlankRegionIds,
} from '../../../domain/colouring';
import { useLocalizedText } from '../../../hooks/useLocalizedText';

/**
 * Calls `onPressRegion(regionId)` at touch-down, because small fingers slide.
 * A screen reader's activation picks the first blank region.
 */
export function ColouringPaper({ page, fills, size, onPressRegion }) {
  const { getText } = useLocalizedText();
  const pressRegion = regionId => regionId && onPressRegion(regionId);
  const pressPoint = useLatestCallback(point =>
    pressRegion(findRegionId(page, point)),
  );
  const scale = size / PAGE_SIZE;
  const touch = usePanGesture({
    testID: 'colouring-gesture',
    onBegin: ({ x, y }) => {
      'worklet';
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
      </View>
    </GestureDetector>
  );
}
