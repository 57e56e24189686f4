import { getFrameCenter } from '../../../../utils/frames';
import { CheeringImage } from '../../../stage/CheeringImage';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageButton } from '../../../stage/StageButton';

/** One tappable part of the scene. A hazard changes to its safe picture once `isFixed`. */
export function SceneSpot({ spot, isFixed, children, ...buttonProps }) {
  return (
    <>
      <StageButton {...buttonProps} frame={spot.frame}>
        <CheeringImage
          id={spot.illustration}
          cheeringId={spot.fixedIllustration}
          frame={{ ...spot.frame, x: 0, y: 0 }}
          isCheering={isFixed}
          hopHeight={5}
        />
        {children}
      </StageButton>
      {isFixed && (
        <SparkleBurst center={getFrameCenter(spot.frame)} radius={64} />
      )}
    </>
  );
}
