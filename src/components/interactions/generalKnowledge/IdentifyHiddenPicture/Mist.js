import { StyleSheet } from 'react-native';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { EFFECTS } from '../../../../content/sounds';
import { useAudio } from '../../../../hooks/useAudio';
import {
  createCenteredFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../../utils/frames';
import { Illustration } from '../../../shared/Illustration';
import { useFadeStyle } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';
import { StageView } from '../../../stage/StageView';

const COLUMN_COUNT = 6;
const PATCH_COUNT = 30;
const PATCH_SIZE = 76;
const WIPE_RADIUS = 42;
const CLOTH_SIZE = 72;
const FADE_TIMING = { duration: 220, reduceMotion: ReduceMotion.Never };

function MistPatch({ center, index, wipedFlags }) {
  const { scale } = useStage();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(wipedFlags.get()[index] ? 0 : 1, FADE_TIMING),
  }));
  return (
    <StageView
      testID="mist-patch"
      frame={createCenteredFrame(center, PATCH_SIZE)}
      style={fadeStyle}
    >
      <Illustration
        id="mist_patch"
        size={PATCH_SIZE * scale}
        style={{ transform: [{ scaleX: index % 4 < 2 ? 1 : -1 }] }}
      />
    </StageView>
  );
}

/** Condensation over `frame` that a finger wipes away, patch by patch, on the UI thread. */
export function Mist({ frame, label, isCleared, onWipeStart }) {
  const { scale } = useStage();
  const { playEffect } = useAudio();
  const centers = layOutGrid({
    area: { ...frame, x: 0, y: 0 },
    count: PATCH_COUNT,
    columnCount: COLUMN_COUNT,
    gap: 0,
  }).map(getFrameCenter);
  const wipedFlags = useSharedValue(centers.map(() => false));
  const clothPoint = useSharedValue(null);
  const mistStyle = useFadeStyle(isCleared ? 0 : 1);

  const handleWipeStart = useLatestCallback(() => {
    playEffect(EFFECTS.wipe);
    onWipeStart();
  });

  const wipeAt = point => {
    'worklet';
    const x = point.x - frame.x;
    const y = point.y - frame.y;
    const previous = wipedFlags.get();
    const next = centers.map(
      (center, index) =>
        previous[index] || Math.hypot(center.x - x, center.y - y) < WIPE_RADIUS,
    );
    clothPoint.set({ x, y });
    if (next.some((isWiped, index) => isWiped !== previous[index])) {
      wipedFlags.set(next);
    }
  };

  const clothStyle = useAnimatedStyle(() => {
    const point = clothPoint.get();
    return {
      opacity: point ? 1 : 0,
      transform: [
        { translateX: (point?.x ?? 0) * scale },
        { translateY: (point?.y ?? 0) * scale },
      ],
    };
  });

  return (
    <StageTouchArea
      testID="mist"
      label={label}
      frame={frame}
      style={styles.pane}
      onTouchStart={() => {
        'worklet';
        scheduleOnRN(handleWipeStart);
      }}
      onTouchMove={wipeAt}
      onTouchEnd={() => {
        'worklet';
        clothPoint.set(null);
      }}
    >
      <StageView frame={{ ...frame, x: 0, y: 0 }} style={mistStyle}>
        {centers.map((center, index) => (
          <MistPatch
            key={index}
            center={center}
            index={index}
            wipedFlags={wipedFlags}
          />
        ))}
      </StageView>
      <StageImage
        id="wiping_cloth"
        frame={createCenteredFrame({ x: 0, y: 0 }, CLOTH_SIZE)}
        style={clothStyle}
      />
    </StageTouchArea>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden' },
});
