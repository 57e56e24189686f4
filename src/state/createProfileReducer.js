import omit from 'lodash/omit';
import { deleteProfile } from './profilesSlice';

/**
 * Creates the reducer of a slice that holds one value per profile id and drops
 * it with the profile. `handlers` maps an action type to a pure function
 * `(profileState, payload) => profileState`; each payload has a `profileId`.
 */
export function createProfileReducer(initialProfileState, handlers) {
  return (state = {}, { type, payload }) => {
    if (type === deleteProfile.type) {
      return omit(state, [payload]);
    }
    if (!handlers[type]) {
      return state;
    }
    const previous = state[payload.profileId] ?? initialProfileState;
    const next = handlers[type](previous, payload);
    return next === previous ? state : { ...state, [payload.profileId]: next };
  };
}
