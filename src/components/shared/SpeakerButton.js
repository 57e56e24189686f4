import { useTranslation } from 'react-i18next';
import { TONES } from '../../config/theme';
import { useAudio } from '../../hooks/useAudio';
import { IconButton } from './IconButton';

/** Speaks `clips` (one or a list), or calls `onPress` if given. Grey when a clip is missing. */
export function SpeakerButton({ clips, onPress, ...buttonProps }) {
  const { t } = useTranslation();
  const { hasClip, speakClips } = useAudio();
  const isMissing = ![clips].flat().filter(Boolean).every(hasClip);
  return (
    <IconButton
      testID="speaker"
      icon="icon_speaker"
      label={t(isMissing ? 'common.audioMissing' : 'common.listen')}
      tone={isMissing ? TONES.muted : TONES.accent}
      isDisabled={isMissing}
      onPress={onPress ?? (() => speakClips(clips))}
      {...buttonProps}
    />
  );
}
