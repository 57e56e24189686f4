import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dino } from '../../../components/shared/Dino';
import { IconButton } from '../../../components/shared/IconButton';
import { TONES } from '../../../config/theme';

const POSE_BY_PHASE = {
  hint: 'think',
  passComplete: 'cheer',
  complete: 'cheer',
};

/** Dino and the buttons under the pad. Next takes the place of the demonstration once the glyph is complete. */
export function PadControls({
  phase,
  layout,
  onChoose,
  onDemonstrate,
  onRestart,
  onNext,
}) {
  const { t } = useTranslation();
  const { buttonSize, buttonGap, dinoSize } = layout;
  const isComplete = phase === 'complete';
  return (
    <View style={styles.row}>
      <Dino pose={POSE_BY_PHASE[phase]} size={dinoSize} />
      <View style={[styles.buttons, { gap: buttonGap }]}>
        <IconButton
          testID="choose-glyph"
          icon="icon_glyph_grid"
          label={t('handwriting.choose')}
          size={buttonSize}
          onPress={onChoose}
        />
        <IconButton
          testID="restart-glyph"
          icon="icon_replay"
          label={t('handwriting.restart')}
          tone={isComplete ? TONES.violet : TONES.action}
          size={buttonSize}
          onPress={onRestart}
        />
        {isComplete ? (
          <IconButton
            testID="next-glyph"
            icon="icon_next"
            label={t('common.next')}
            tone={TONES.action}
            size={buttonSize}
            onPress={onNext}
          />
        ) : (
          <IconButton
            testID="demonstrate"
            icon="icon_play"
            label={t('handwriting.demonstrate')}
            tone={TONES.primary}
            size={buttonSize}
            onPress={onDemonstrate}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  buttons: { flexDirection: 'row' },
});
