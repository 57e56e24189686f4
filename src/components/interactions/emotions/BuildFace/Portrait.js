import mapValues from 'lodash/mapValues';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

const DRAWING_SIZE = 200;
const FULL_FRAME = { x: 0, y: 0, width: DRAWING_SIZE, height: DRAWING_SIZE };

/** Where each part sits on a blank face drawing. */
const PART_FRAMES = {
  eyes: { x: 43, y: 83, width: 114, height: 57 },
  mouth: { x: 67, y: 125, width: 66, height: 42 },
};

/**
 * The blank face `illustration` on the square `frame`. `parts` maps `eyes` and
 * `mouth` to feelings; `markedFeeling` adds that feeling's hearts, tears or steam.
 */
export function Portrait({ illustration, parts, markedFeeling, frame, style }) {
  const ratio = frame.width / DRAWING_SIZE;
  const scaleFrame = source => mapValues(source, value => value * ratio);
  return (
    <StageView frame={frame} style={style}>
      <StageImage id={illustration} frame={scaleFrame(FULL_FRAME)} />
      {Object.entries(parts).map(([part, feeling]) => (
        <StageImage
          key={part}
          id={`face_${part}_${feeling}`}
          frame={scaleFrame(PART_FRAMES[part])}
        />
      ))}
      {markedFeeling && (
        <StageImage
          id={`feeling_marks_${markedFeeling}`}
          frame={scaleFrame(FULL_FRAME)}
        />
      )}
    </StageView>
  );
}
