import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { decodeMarks, encodeMarks } from '../../domain/drawing';
import { createBufferedStorage } from './createBufferedStorage';

export const MARKS_PER_ROW = 25;

const getProfilePrefix = profileId => `drawings/${profileId}/`;
const getDrawingPrefix = ({ profileId, drawingId }) =>
  `${getProfilePrefix(profileId)}${drawingId}/`;

/**
 * Keeps each drawing under its own key, `drawings/<profile id>/<drawing id>/`,
 * in numbered rows of 25 marks. A new mark rewrites one row of at most 31 KB,
 * whatever the size of the drawing. An `address` is `{ profileId, drawingId }`;
 * `options` are those of createBufferedStorage.
 */
export function createDrawingStorage(options) {
  const rowStorage = createBufferedStorage(options);
  return {
    retryWrite: rowStorage.retryWrite,

    /** Resolves the profile's drawing ids, which are integers, newest first. */
    async listDrawingIds(profileId) {
      const prefix = getProfilePrefix(profileId);
      const keys = await rowStorage.listKeys(prefix);
      const ids = keys.map(key => parseInt(key.slice(prefix.length), 10));
      return uniq(ids).sort((left, right) => right - left);
    },

    /** Resolves no marks for a new drawing, and rejects for a damaged one. */
    async readMarks(address) {
      const prefix = getDrawingPrefix(address);
      const rows = await rowStorage.readRows(prefix);
      const rowCount = Object.keys(rows).length;
      return range(rowCount).flatMap(rowIndex => {
        const marks = decodeMarks(rows[prefix + rowIndex] ?? '');
        if (rowIndex < rowCount - 1 && marks.length !== MARKS_PER_ROW) {
          throw new Error(
            `Row "${prefix}${rowIndex}" has ${marks.length} marks; expected ${MARKS_PER_ROW}`,
          );
        }
        return marks;
      });
    },

    /** Stores the addition or removal of the mark at `changedIndex`; `marks` is the result. */
    writeChange(address, marks, changedIndex) {
      const rowIndex = Math.floor(changedIndex / MARKS_PER_ROW);
      const start = rowIndex * MARKS_PER_ROW;
      const rowMarks = marks.slice(start, start + MARKS_PER_ROW);
      return rowStorage.writeRow(
        getDrawingPrefix(address) + rowIndex,
        rowMarks.length > 0 ? encodeMarks(rowMarks) : null,
      );
    },

    removeDrawing: address => rowStorage.removeRows(getDrawingPrefix(address)),

    removeProfileDrawings: profileId =>
      rowStorage.removeRows(getProfilePrefix(profileId)),
  };
}
