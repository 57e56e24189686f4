import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../../../config/theme';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';
import { NumberTag } from '../../../stage/NumberTag';
import { QuantityDots } from '../../../stage/QuantityDots';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

const DOT_SIZE = 11;

/** What stands before one guest: a closed gift box, or a plate with an optional dot card. */
export function PlaceSetting({ seat }) {
  const { scale } = useStage();
  const { plateFrame, dotCount, boxedCount } = seat;
  const center = getFrameCenter(plateFrame);
  if (boxedCount) {
    return (
      <>
        <StageImage
          id="delivery_parcel"
          frame={createCenteredFrame(center, 84)}
        />
        <NumberTag
          value={boxedCount}
          center={{ ...center, y: center.y + 8 }}
          size={40}
        />
      </>
    );
  }
  return (
    <>
      <StageImage id="party_plate" frame={plateFrame} resizeMode="stretch" />
      {dotCount > 0 && (
        <StageView
          frame={createCenteredFrame(
            { ...center, y: plateFrame.y - 11 },
            86,
            24,
          )}
          style={styles.card}
        >
          <QuantityDots quantity={dotCount} dotSize={DOT_SIZE * scale} />
        </StageView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.chip,
    borderWidth: 2,
    borderColor: COLORS.textPrimary,
    backgroundColor: COLORS.surface,
  },
});
