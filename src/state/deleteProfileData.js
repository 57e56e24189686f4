import { getDrawingStorage } from './drawingStorage';
import { deleteProfile } from './profilesSlice';

/** A thunk that deletes a profile, with the drawings that are stored outside the state. */
export function deleteProfileData(profileId) {
  return dispatch => {
    dispatch(deleteProfile(profileId));
    return dispatch(getDrawingStorage()).removeProfileDrawings(profileId);
  };
}
