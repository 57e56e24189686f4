import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/parent/Caption';
import { LanguagePicker } from '../../components/parent/LanguagePicker';
import { ParentScreenLayout } from '../../components/parent/ParentScreenLayout';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useCreateProfile } from '../../components/profile/useCreateProfile';
import { useProfileDraft } from '../../components/profile/useProfileDraft';
import { PillButton } from '../../components/shared/PillButton';
import { SPEECH } from '../../content/sounds';
import { useSpeechOnFocus } from '../../hooks/useAudio';

export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const draft = useProfileDraft();
  const createProfile = useCreateProfile();
  const scrollRef = useRef(null);
  useSpeechOnFocus(SPEECH.welcome);

  const saveProfile = () => {
    if (!draft.submitDraft(createProfile)) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  };

  return (
    <ParentScreenLayout
      testID="first-launch"
      title={t('common.appName')}
      subtitle={t('profile.welcome')}
      illustration="dino_wave"
      hasBackButton={false}
      scrollRef={scrollRef}
    >
      <LanguagePicker />
      <ProfileFields draft={draft} />
      <PillButton
        testID="save-profile"
        label={t('profile.start')}
        onPress={saveProfile}
      />
      <Caption align="center">{t('profile.privacy')}</Caption>
    </ParentScreenLayout>
  );
}
