import { useTranslation } from 'react-i18next';
import { TONES, TOUCH_TARGETS } from '../../config/theme';
import { DRAWING_TOY } from '../../content/playZone/artToys';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { DinoMessage } from '../shared/DinoMessage';
import { IconButton } from '../shared/IconButton';

export function DrawingReadError({ onRetry }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  useSpeechOnFocus(DRAWING_TOY.speech.readError);
  return (
    <DinoMessage
      testID="drawing-read-error"
      pose="oops"
      title={t('artToys.readErrorTitle')}
      message={t('artToys.readErrorMessage')}
    >
      <IconButton
        testID="retry"
        icon="icon_replay"
        label={t('common.retry')}
        size={TOUCH_TARGETS.child * uiScale}
        tone={TONES.action}
        onPress={onRetry}
      />
    </DinoMessage>
  );
}
