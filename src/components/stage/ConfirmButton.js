import { useTranslation } from 'react-i18next';
import { TONES } from '../../config/theme';
import { createCenteredFrame } from '../../utils/frames';
import { IconButton } from '../shared/IconButton';
import { deferWhileHidden } from './deferWhileHidden';
import { useReactionStyle, useRevealStyle } from './motion';
import { useStage } from './StageContext';
import { StageView } from './StageView';

/** The green tick that submits a multi-step answer, centred on the stage point `center`. */
export const ConfirmButton = deferWhileHidden(
  ({
    center,
    size = 68,
    icon = 'icon_tick',
    feedback,
    isDisabled,
    onPress,
  }) => {
    const { t } = useTranslation();
    const { scale } = useStage();
    const revealStyle = useRevealStyle();
    const reactionStyle = useReactionStyle({
      isCorrect: feedback.isCorrect,
      retryCount: feedback.missCount,
    });
    return (
      <StageView
        frame={createCenteredFrame(center, size, size + 6)}
        style={[revealStyle, reactionStyle]}
      >
        <IconButton
          testID="confirm"
          icon={icon}
          label={t('player.confirm')}
          size={size * scale}
          tone={isDisabled ? TONES.muted : TONES.action}
          isDisabled={isDisabled}
          onPress={onPress}
        />
      </StageView>
    );
  },
);
