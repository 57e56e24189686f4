import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { Dialog } from '../../../../components/shared/Dialog';
import { IconButton } from '../../../../components/shared/IconButton';
import { FONT_SIZES, RADII, SHADOW, TONES } from '../../../../config/theme';
import { DRAWING_TOY } from '../../../../content/playZone/artToys';
import { useSpeechOnFocus } from '../../../../hooks/useAudio';
import { useLayout } from '../../../../hooks/useLayout';
import { Thumbnail } from './Thumbnail';

function DialogChoice({ label, ...buttonProps }) {
  const { uiScale } = useLayout();
  return (
    <View style={styles.choice}>
      <IconButton label={label} size={84 * uiScale} {...buttonProps} />
      <AppText isBold size={FONT_SIZES.body * uiScale}>
        {label}
      </AppText>
    </View>
  );
}

/** Shows the drawing over a bin and a heart, and asks aloud which it is to be. */
export function DiscardDialog({ drawingId, onDiscard, onKeep }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  useSpeechOnFocus(DRAWING_TOY.speech.confirmDiscard);
  return (
    <Dialog testID="discard-dialog" onClose={onKeep}>
      <AppText
        role="heading"
        isBold
        size={FONT_SIZES.label * uiScale}
        align="center"
      >
        {t('artToys.discardTitle')}
      </AppText>
      <View style={styles.picture}>
        <Thumbnail drawingId={drawingId} width={190 * uiScale} />
      </View>
      <View style={styles.choices}>
        <DialogChoice
          testID="discard-drawing"
          icon="icon_delete"
          label={t('artToys.discard')}
          onPress={onDiscard}
        />
        <DialogChoice
          testID="keep-drawing"
          icon="heart"
          label={t('artToys.keep')}
          tone={TONES.action}
          onPress={onKeep}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picture: {
    ...SHADOW,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.chip,
  },
  choices: { flexDirection: 'row', justifyContent: 'space-evenly' },
  choice: { alignItems: 'center', gap: 6 },
});
