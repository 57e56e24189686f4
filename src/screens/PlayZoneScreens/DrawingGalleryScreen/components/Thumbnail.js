import { DrawingPicture } from '../../../../components/art/DrawingPicture';
import { useStoredMarks } from '../../../../components/art/useDrawings';
import { Illustration } from '../../../../components/shared/Illustration';

/** A stored drawing, or a puzzled Dino if it cannot be read. */
export function Thumbnail({ drawingId, width }) {
  const { value: marks, hasFailed } = useStoredMarks(drawingId);
  return (
    <DrawingPicture marks={marks} width={width}>
      {hasFailed && <Illustration id="dino_oops" size={width * 0.7} />}
    </DrawingPicture>
  );
}
