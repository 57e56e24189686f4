import { useState } from 'react';
import { AVATARS } from '../../content/avatars';
import { getNicknameError, normalizeNickname } from '../../domain/nickname';

const NEW_PROFILE = { nickname: '', avatarId: AVATARS[0].id, classLevel: 'K1' };
const FIELD_NAMES = Object.keys(NEW_PROFILE);

/**
 * Holds the fields of a profile form. `submitDraft(onValid)` shows the errors,
 * or calls `onValid` with the cleaned fields; it returns whether they were valid.
 */
export function useProfileDraft(profile = NEW_PROFILE) {
  const [fields, setFields] = useState(profile);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nicknameError = getNicknameError(fields.nickname);

  const submitDraft = onValid => {
    setHasSubmitted(true);
    if (!nicknameError) {
      onValid({ ...fields, nickname: normalizeNickname(fields.nickname) });
    }
    return !nicknameError;
  };

  return {
    fields,
    nicknameError: hasSubmitted ? nicknameError : null,
    isChanged: FIELD_NAMES.some(name => fields[name] !== profile[name]),
    setField: (name, value) =>
      setFields(current => ({ ...current, [name]: value })),
    submitDraft,
  };
}
