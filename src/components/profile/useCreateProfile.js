import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../hooks/useServices';
import { addProfile } from '../../state/profilesSlice';

/** Returns a function that saves a new profile. The form has one id, so a double tap saves once. */
export function useCreateProfile() {
  const dispatch = useDispatch();
  const { getTime } = useServices();
  const [id] = useState(() => createUuid());
  return fields =>
    dispatch(addProfile({ ...fields, id, createdAt: getTime() }));
}
