import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getDrawingStorage } from '../../state/drawingStorage';
import { selectActiveProfileId } from '../../state/selectors/profileSelectors';

/** Returns the drawing storage, bound to the active profile. */
export function useDrawings() {
  const dispatch = useDispatch();
  const profileId = useSelector(selectActiveProfileId);
  return useMemo(() => {
    const storage = dispatch(getDrawingStorage());
    return {
      listIds: () => storage.listDrawingIds(profileId),
      readMarks: drawingId => storage.readMarks({ profileId, drawingId }),
      writeChange: (drawingId, marks, changedIndex) =>
        storage.writeChange({ profileId, drawingId }, marks, changedIndex),
      removeDrawing: drawingId =>
        storage.removeDrawing({ profileId, drawingId }),
    };
  }, [dispatch, profileId]);
}

/** Calls the memoised `readValue` each time the screen comes into view, and on `reloadValue`. */
function useStoredValue(readValue) {
  const [result, setResult] = useState({});
  const reloadValue = useCallback(() => {
    readValue().then(
      value => setResult({ value }),
      () => setResult({ hasFailed: true }),
    );
  }, [readValue]);
  useFocusEffect(reloadValue);
  return { ...result, reloadValue };
}

/** Returns `{ value, hasFailed, reloadValue }` for the ids of the gallery, newest first. */
export function useDrawingIds() {
  return useStoredValue(useDrawings().listIds);
}

/** Returns `{ value, hasFailed, reloadValue }` for the marks of one drawing. */
export function useStoredMarks(drawingId) {
  const { readMarks } = useDrawings();
  return useStoredValue(
    useCallback(() => readMarks(drawingId), [readMarks, drawingId]),
  );
}
