import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  COLORS,
  FONT_SIZES,
  RADII,
  TONES,
  TOUCH_TARGETS,
} from '../../config/theme';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useServices } from '../../hooks/useServices';
import { INTERACTION_LOADERS } from '../interactions';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Dialog } from '../shared/Dialog';
import { IconButton } from '../shared/IconButton';
import { Illustration } from '../shared/Illustration';
import { RaisedButton } from '../shared/RaisedButton';
import { StarRow } from '../shared/StarRow';

/** Builds the questions of `item` and loads their interactions, which opening it would otherwise do. */
function preloadStage(item) {
  item
    .getQuestions()
    .forEach(({ interaction }) => INTERACTION_LOADERS[interaction]());
}

function StageButton({ stage, isNext, onPress }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  const { item, stars, lockReason } = stage;
  const label = [
    t('hub.stage', { stage: item.order }),
    lockReason ? t('common.badge.locked') : t('common.starCount', { stars }),
  ];
  return (
    <RaisedButton
      testID={`stage-${item.id}`}
      label={label.join(', ')}
      tone={isNext ? TONES.accent : TONES.surface}
      radius={20 * uiScale}
      style={[styles.stage, { height: 88 * uiScale }]}
      overlay={lockReason && <Badge kind="locked" size={32 * uiScale} />}
      onPress={onPress}
    >
      <AppText isBold size={FONT_SIZES.prompt * uiScale}>
        {item.order}
      </AppText>
      <StarRow stars={stars} size={22 * uiScale} style={styles.stars} />
    </RaisedButton>
  );
}

/** Says a game's title and offers its stages. The big button plays the next one. */
export function StagePicker({ summary, onClose }) {
  const { game, stages, nextStage } = summary;
  const { t } = useTranslation();
  const { getText, getSubtitle } = useLocalizedText();
  const { uiScale, isCompact } = useLayout();
  const openContent = useOpenContent();
  const { scheduleIdleTask } = useServices();
  useSpeechOnFocus(game.titleAudio);

  useEffect(() => {
    scheduleIdleTask(() => preloadStage(nextStage.item));
  }, [scheduleIdleTask, nextStage.item]);

  const openStage = stage => {
    onClose();
    openContent(stage.item);
  };

  return (
    <Dialog testID="stage-picker" onClose={onClose}>
      <View style={styles.heading}>
        <Illustration
          id={game.illustration}
          size={(isCompact ? 130 : 170) * uiScale}
        />
        <AppText
          role="heading"
          isBold
          size={FONT_SIZES.title * uiScale}
          align="center"
        >
          {getText(game.title)}
        </AppText>
        <AppText size={FONT_SIZES.body * uiScale}>
          {getSubtitle(game.title)}
        </AppText>
      </View>
      <View style={styles.stages}>
        {stages.map(stage => (
          <StageButton
            key={stage.item.id}
            stage={stage}
            isNext={stage === nextStage}
            onPress={() => openStage(stage)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <IconButton
          testID="close-stages"
          icon="icon_back"
          label={t('common.back')}
          size={TOUCH_TARGETS.child * uiScale}
          onPress={onClose}
        />
        <IconButton
          testID="play-next-stage"
          icon="icon_play"
          label={t('common.play')}
          tone={TONES.action}
          size={88 * uiScale}
          onPress={() => openStage(nextStage)}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  stages: { flexDirection: 'row', gap: 12 },
  stage: { flex: 1 },
  stars: {
    paddingHorizontal: 3,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
  },
});
