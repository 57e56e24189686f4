import { useRef, useState } from 'react';
import { useDrawings } from '../../../components/art/useDrawings';
import { MAXIMUM_MARK_COUNT } from '../../../domain/drawing';

/** Holds the marks of an open drawing, and saves each change as it is made. */
export function useMarks(drawingId, storedMarks) {
  const { writeChange } = useDrawings();
  const [marks, setMarks] = useState(storedMarks);
  // Two marks can arrive from the UI thread between renders.
  const latestMarksRef = useRef(storedMarks);

  const applyChange = (nextMarks, changedIndex) => {
    latestMarksRef.current = nextMarks;
    setMarks(nextMarks);
    writeChange(drawingId, nextMarks, changedIndex);
  };

  const addMark = mark => {
    const { current } = latestMarksRef;
    if (current.length < MAXIMUM_MARK_COUNT) {
      applyChange(current.concat(mark), current.length);
    }
  };

  const undoMark = () => {
    const { current } = latestMarksRef;
    if (current.length > 0) {
      applyChange(current.slice(0, -1), current.length - 1);
    }
  };

  return { marks, addMark, undoMark };
}
