import { Fragment } from 'react';
import { getFrameCenter } from '../../../../utils/frames';
import { Illustration } from '../../../shared/Illustration';
import { CheeringImage } from '../../../stage/CheeringImage';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { NumberTag } from '../../../stage/NumberTag';
import { useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';
import { LEFT, layOutPile } from './scaleLayout';

/** The goods on the left pan, each with its weight if it has a tag. */
export function Goods({ goods, isCorrect }) {
  const frames = layOutPile({
    side: LEFT,
    tilt: 0,
    count: goods.length,
    size: goods.length > 1 ? 68 : Math.min(100, 44 + 10 * goods[0].weight),
  });
  return goods.map(({ illustration, weight, hasTag }, index) => {
    const frame = frames[index];
    return (
      <Fragment key={index}>
        <CheeringImage id={illustration} frame={frame} isCheering={isCorrect} />
        {hasTag && (
          <NumberTag
            value={weight}
            size={34}
            center={{ x: getFrameCenter(frame).x + 14, y: frame.y + 6 }}
          />
        )}
      </Fragment>
    );
  });
}

/** An orange, or a metal weight with its numeral and dots, `size` units square. */
export function LoadFace({ load, size }) {
  const { scale } = useStage();
  const faceSize = size * 0.66;
  if (load.illustration) {
    return <Illustration id={load.illustration} size="100%" />;
  }
  return (
    <>
      <Illustration id="scale_weight" size="100%" />
      <StageView
        frame={{ x: 0, y: size * 0.22, width: size, height: faceSize }}
      >
        <ChoiceFace
          choice={load}
          width={faceSize * scale}
          height={faceSize * scale}
        />
      </StageView>
    </>
  );
}
