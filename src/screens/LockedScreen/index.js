import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../components/shared/BackButton';
import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { DinoMessage } from '../../components/shared/DinoMessage';
import { IconButton } from '../../components/shared/IconButton';
import { ROUTES } from '../../config/routeNames';
import { TONES } from '../../config/theme';
import { SPEECH } from '../../content/sounds';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';

const CARDS = {
  subscription: {
    testID: 'ask-grown-up',
    pose: 'key',
    clip: SPEECH.askGrownUp,
  },
  progress: {
    testID: 'play-earlier-first',
    pose: 'think',
    clip: SPEECH.playEarlierFirst,
  },
};

/** Shown in place of locked content. Only a subscription lock leads to the parent gate. */
export function LockedScreen({ lockReason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uiScale } = useLayout();
  const { testID, pose, clip } = CARDS[lockReason];
  const buttonSize = 76 * uiScale;
  useSpeechOnFocus(clip);
  return (
    <ChildScreenLayout backdrop="backdrop_meadow">
      <DinoMessage
        testID={testID}
        pose={pose}
        title={t(`locked.${lockReason}.title`)}
        message={t(`locked.${lockReason}.message`)}
      >
        <BackButton
          testID="leave-locked"
          tone={TONES.accent}
          size={buttonSize}
        />
        {lockReason === 'subscription' && (
          <IconButton
            testID="call-grown-up"
            icon="icon_parent"
            label={t('locked.grownUp')}
            tone={TONES.violet}
            size={buttonSize}
            onPress={() => navigation.navigate(ROUTES.subscription)}
          />
        )}
      </DinoMessage>
    </ChildScreenLayout>
  );
}
