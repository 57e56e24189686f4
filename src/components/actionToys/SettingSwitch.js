import { StyleSheet, View } from 'react-native';
import { TONES, TOUCH_TARGETS } from '../../config/theme';
import { useAudio } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { RaisedButton } from '../shared/RaisedButton';

/** A row of `choices`, each `{ id, label, audio }` and drawn by `renderPicture(choice, size)`. */
export function SettingSwitch({
  choices,
  selectedId,
  onSelect,
  renderPicture,
}) {
  const { uiScale } = useLayout();
  const { getText } = useLocalizedText();
  const { speakClips } = useAudio();
  return (
    <View style={styles.row}>
      {choices.map(choice => {
        const isSelected = choice.id === selectedId;
        return (
          <RaisedButton
            key={choice.id}
            testID={`setting-${choice.id}`}
            label={getText(choice.label)}
            aria-selected={isSelected}
            tone={isSelected ? TONES.accent : TONES.surface}
            radius={22 * uiScale}
            style={styles.button}
            faceStyle={styles.face}
            overlay={
              isSelected && <Badge kind="completed" size={28 * uiScale} />
            }
            onPress={() => {
              speakClips(choice.audio);
              onSelect(choice.id);
            }}
          >
            <View style={styles.picture}>
              {renderPicture(choice, 40 * uiScale)}
            </View>
            <AppText isBold size={14 * uiScale} align="center">
              {getText(choice.label)}
            </AppText>
          </RaisedButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 20 },
  button: { flex: 1 },
  face: { minHeight: TOUCH_TARGETS.child, gap: 2, padding: 6 },
  picture: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
