import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { saveColouring, selectColourings } from '../../../state/artToysSlice';
import { selectActiveProfileId } from '../../../state/selectors/profileSelectors';

const NO_FILLS = {};

/** Returns the saved colours of the page `pageId`. Undo reaches back to when it was opened. */
export function useFills(pageId) {
  const dispatch = useDispatch();
  const profileId = useSelector(selectActiveProfileId);
  const fills = useSelector(selectColourings)[pageId] ?? NO_FILLS;
  const [history, setHistory] = useState([]);

  const saveFills = nextFills =>
    dispatch(saveColouring({ profileId, pageId, fills: nextFills }));

  const fillRegion = (regionId, colorId) => {
    if (fills[regionId] !== colorId) {
      setHistory([...history, fills]);
      saveFills({ ...fills, [regionId]: colorId });
    }
  };

  const undoFill = () => {
    saveFills(history[history.length - 1]);
    setHistory(history.slice(0, -1));
  };

  return { fills, fillRegion, undoFill, canUndo: history.length > 0 };
}
