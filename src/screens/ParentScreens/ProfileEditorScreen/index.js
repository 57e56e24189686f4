import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { DiscardChangesDialog } from '../../../components/parent/DiscardChangesDialog';
import { ParentScreenLayout } from '../../../components/parent/ParentScreenLayout';
import { ProfileFields } from '../../../components/profile/ProfileFields';
import { useCreateProfile } from '../../../components/profile/useCreateProfile';
import { useProfileDraft } from '../../../components/profile/useProfileDraft';
import { ConfirmDialog } from '../../../components/shared/ConfirmDialog';
import { PillButton } from '../../../components/shared/PillButton';
import { TONES } from '../../../config/theme';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { deleteProfileData } from '../../../state/deleteProfileData';
import { updateProfile } from '../../../state/profilesSlice';
import { selectProfiles } from '../../../state/selectors/profileSelectors';

/** Edits the profile `profileId`, or adds one when that parameter is absent. */
export function ProfileEditorScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfiles);
  const [profile] = useState(() =>
    profiles.find(({ id }) => id === route.params?.profileId),
  );
  const draft = useProfileDraft(profile);
  const createProfile = useCreateProfile();
  const discard = useDiscardConfirmation(draft.isChanged);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const scrollRef = useRef(null);

  const saveFields = fields =>
    profile ? dispatch(updateProfile(fields)) : createProfile(fields);

  const saveProfile = () =>
    draft.submitDraft(saveFields)
      ? discard.leaveScreen()
      : scrollRef.current.scrollTo({ y: 0 });

  const confirmDelete = () => {
    discard.leaveScreen();
    dispatch(deleteProfileData(profile.id));
  };

  return (
    <ParentScreenLayout
      testID="profile-editor"
      title={t(profile ? 'profile.edit' : 'profile.add')}
      illustration={draft.fields.avatarId}
      scrollRef={scrollRef}
    >
      <ProfileFields draft={draft} />
      <PillButton
        testID="save-profile"
        label={t('common.save')}
        onPress={saveProfile}
      />
      {profile && (
        <PillButton
          testID="delete-profile"
          icon="icon_delete"
          label={t('profile.delete')}
          tone={TONES.surface}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('profile.deleteTitle', { nickname: profile.nickname })}
          message={t('profile.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      {discard.isAsking && <DiscardChangesDialog discard={discard} />}
    </ParentScreenLayout>
  );
}
