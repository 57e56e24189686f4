import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../../components/parent/Notice';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { IconButton } from '../../../../components/shared/IconButton';
import { MAXIMUM_VOLUME_LEVEL } from '../../../../config/constants';
import { COLORS, TONES, TOUCH_TARGETS } from '../../../../config/theme';
import { SPEECH } from '../../../../content/sounds';
import { useAudio } from '../../../../hooks/useAudio';
import { selectVolumeLevel } from '../../../../state/selectors/appSelectors';
import { setVolumeLevel } from '../../../../state/settingsSlice';

export function VolumeControl() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { speakClips } = useAudio();
  const volumeLevel = useSelector(selectVolumeLevel);

  const renderStepButton = (name, icon, nextLevel) => {
    const isDisabled = nextLevel < 0 || nextLevel > MAXIMUM_VOLUME_LEVEL;
    return (
      <IconButton
        testID={name}
        icon={icon}
        label={t(`parent.${name}`)}
        size={TOUCH_TARGETS.parent}
        tone={isDisabled ? TONES.muted : TONES.violet}
        isDisabled={isDisabled}
        onPress={() => {
          dispatch(setVolumeLevel(nextLevel));
          speakClips(SPEECH.volumeSample);
        }}
      />
    );
  };

  return (
    <ParentCard
      title={t('parent.volume')}
      caption={`${(100 * volumeLevel) / MAXIMUM_VOLUME_LEVEL}%`}
    >
      <View style={styles.row}>
        {renderStepButton('volumeDown', 'icon_minus', volumeLevel - 1)}
        <View style={styles.bars}>
          {range(MAXIMUM_VOLUME_LEVEL).map(index => (
            <View
              key={index}
              style={[
                styles.bar,
                { height: 14 + 7 * index },
                index < volumeLevel && styles.filledBar,
              ]}
            />
          ))}
        </View>
        {renderStepButton('volumeUp', 'icon_plus', volumeLevel + 1)}
      </View>
      {volumeLevel === 0 && <Notice message={t('parent.muted')} />}
    </ParentCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, borderRadius: 7, backgroundColor: COLORS.primarySurface },
  filledBar: { backgroundColor: COLORS.colorPrimary },
});
