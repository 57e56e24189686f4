import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { IconButton } from '../../../../components/shared/IconButton';
import {
  COLORS,
  PALETTE,
  RADII,
  SHADOW,
  TONES,
  TOUCH_TARGETS,
} from '../../../../config/theme';
import { getNumberWord } from '../../../../content/vocabulary';
import {
  MAXIMUM_PAIR_COUNT,
  MINIMUM_PAIR_COUNT,
} from '../../../../domain/memoryMatch';
import { useAudio } from '../../../../hooks/useAudio';
import { useLayout } from '../../../../hooks/useLayout';

/** Shows `pairCount` as pairs of small cards, between a minus and a plus button. */
export function PairCountStepper({ pairCount, onChange }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  const { speakClips } = useAudio();
  const cardStyle = [
    styles.card,
    { width: 12 * uiScale, height: 16 * uiScale },
  ];

  const getButtonProps = newCount => {
    const isDisabled =
      newCount < MINIMUM_PAIR_COUNT || newCount > MAXIMUM_PAIR_COUNT;
    return {
      isDisabled,
      size: TOUCH_TARGETS.child * uiScale,
      tone: isDisabled ? TONES.muted : TONES.surface,
      onPress: () => {
        speakClips(getNumberWord(newCount).spokenAudio);
        onChange(newCount);
      },
    };
  };

  return (
    <View style={styles.row}>
      <IconButton
        testID="fewer-cards"
        icon="icon_minus"
        label={t('actionToys.memory.fewerCards')}
        {...getButtonProps(pairCount - 1)}
      />
      <View style={styles.preview}>
        <View style={styles.pairs}>
          {range(pairCount).map(index => (
            <View key={index} style={styles.pair}>
              <View style={cardStyle} />
              <View style={cardStyle} />
            </View>
          ))}
        </View>
        <AppText isBold size={14 * uiScale}>
          {t('actionToys.memory.pairCount', { pairCount })}
        </AppText>
      </View>
      <IconButton
        testID="more-cards"
        icon="icon_plus"
        label={t('actionToys.memory.moreCards')}
        {...getButtonProps(pairCount + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  preview: {
    ...SHADOW,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.surface,
  },
  pairs: { flexDirection: 'row', gap: 2 },
  pair: { gap: 2 },
  card: {
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: PALETTE.violet700,
    backgroundColor: PALETTE.violet500,
  },
});
