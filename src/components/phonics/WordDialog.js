import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGETS } from '../../config/theme';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { Dialog } from '../shared/Dialog';
import { IconButton } from '../shared/IconButton';
import { WordPanel } from './WordPanel';

/** The WordPanel of `word` over the screen. It says the word when it opens. */
export function WordDialog({ word, onClose }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  useSpeechOnFocus(word.englishAudio);
  return (
    <Dialog testID="word-dialog" onClose={onClose}>
      <WordPanel word={word} />
      <IconButton
        testID="close-word"
        icon="icon_close"
        label={t('common.close')}
        size={TOUCH_TARGETS.child * uiScale}
        style={styles.close}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'center' },
});
