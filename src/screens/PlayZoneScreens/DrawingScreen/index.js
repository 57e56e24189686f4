import { DrawingReadError } from '../../../components/art/DrawingReadError';
import { ToyMenu } from '../../../components/art/ToyMenu';
import { useStoredMarks } from '../../../components/art/useDrawings';
import { DRAWING_TOY } from '../../../content/playZone/artToys';
import { DrawingEditor } from './components/DrawingEditor';

/** Opens the drawing `drawingId`. Nothing can be drawn, and so written, until it has been read. */
export function DrawingScreen({ route }) {
  const { drawingId } = route.params;
  const { value: marks, hasFailed, reloadValue } = useStoredMarks(drawingId);
  return marks ? (
    <DrawingEditor drawingId={drawingId} storedMarks={marks} />
  ) : (
    <ToyMenu testID="drawing-unopened" toy={DRAWING_TOY}>
      {hasFailed && <DrawingReadError onRetry={reloadValue} />}
    </ToyMenu>
  );
}
