import { useSelector } from 'react-redux';
import { findContentItem } from '../../../content/catalog';
import { useRecordCompletion } from '../../../hooks/useRecordCompletion';
import { selectResults } from '../../../state/selectors/progressSelectors';

/** A written glyph is stored as a result of its own, so that a set can be finished over several days. */
const getGlyphResultId = ({ contentId, char }) => `${contentId}/${char}`;

/** Reads and records which glyphs the active child has written. A set's last glyph completes the set. */
export function useWrittenGlyphs() {
  const results = useSelector(selectResults);
  const recordCompletion = useRecordCompletion();
  const isWritten = glyph => getGlyphResultId(glyph) in results;

  const recordWritten = glyph => {
    recordCompletion(getGlyphResultId(glyph));
    const { glyphs } = findContentItem(glyph.contentId);
    if (glyphs.every(other => other === glyph || isWritten(other))) {
      recordCompletion(glyph.contentId);
    }
  };

  return { isWritten, recordWritten };
}
