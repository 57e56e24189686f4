import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TONES } from '../../config/theme';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useFocusedCallback } from '../../hooks/useFocusedCallback';
import { useLayout } from '../../hooks/useLayout';
import { ChildScreenLayout } from '../shared/ChildScreenLayout';
import { Confetti } from '../shared/Confetti';
import { DinoMessage } from '../shared/DinoMessage';
import { IconButton } from '../shared/IconButton';
import { ReplayButton } from '../shared/ReplayButton';

/** The screen after an unscored item: Dino speaks `audio`, and offers to replay or to leave. */
export function CompletionLayout({
  backdrop,
  title,
  message,
  audio,
  onReplay,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useFocusedCallback(() => navigation.goBack());
  const buttonSize = 76 * useLayout().uiScale;
  useSpeechOnFocus(audio);
  return (
    <ChildScreenLayout backdrop={backdrop}>
      <Confetti />
      <DinoMessage
        testID="completion"
        pose="cheer"
        title={title}
        message={message}
      >
        <ReplayButton
          tone={TONES.primary}
          size={buttonSize}
          onPress={onReplay}
        />
        <IconButton
          testID="leave-completion"
          icon="icon_tick"
          label={t('common.close')}
          tone={TONES.action}
          size={buttonSize}
          onPress={goBack}
        />
      </DinoMessage>
    </ChildScreenLayout>
  );
}
