import { useTranslation } from 'react-i18next';
import { TONES, TOUCH_TARGETS } from '../../config/theme';
import { EFFECTS } from '../../content/sounds';
import { useAudio } from '../../hooks/useAudio';
import { createCenteredFrame } from '../../utils/frames';
import { IconButton } from '../shared/IconButton';
import { deferWhileHidden } from './deferWhileHidden';
import { useRevealStyle } from './motion';
import { useStage } from './StageContext';
import { StageView } from './StageView';

const SIZE = TOUCH_TARGETS.child;

/** The button that reverts the last step of an answer, centred on the stage point `center`. */
export const StageUndoButton = deferWhileHidden(
  ({ center, isDisabled, onPress }) => {
    const { t } = useTranslation();
    const { scale } = useStage();
    const { playEffect } = useAudio();
    const revealStyle = useRevealStyle();
    return (
      <StageView
        frame={createCenteredFrame(center, SIZE, SIZE + 6)}
        style={revealStyle}
      >
        <IconButton
          testID="undo"
          icon="icon_undo"
          label={t('common.undo')}
          size={SIZE * scale}
          tone={isDisabled ? TONES.muted : TONES.surface}
          isDisabled={isDisabled}
          onPress={() => {
            playEffect(EFFECTS.whoosh);
            onPress();
          }}
        />
      </StageView>
    );
  },
);
