import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { RaisedButton } from '../../../../components/shared/RaisedButton';
import { FONT_SIZES, RADII, TONES } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['erase', '0', 'submit'],
];
const MAXIMUM_DIGIT_FONT_SCALE = 1.5;
const ACTION_KEYS = {
  erase: { icon: 'icon_backspace', tone: TONES.violet },
  submit: { icon: 'icon_tick', tone: TONES.action },
};

/** Calls `onKeyPress` with a digit, 'erase' or 'submit'. */
export function NumberPad({ onKeyPress }) {
  const { t } = useTranslation();
  const { isCompact, uiScale } = useLayout();
  const keyHeight = isCompact ? 54 : 72 * uiScale;

  const renderKey = key => {
    const action = ACTION_KEYS[key];
    return (
      <RaisedButton
        key={key}
        testID={`gate-key-${key}`}
        label={action ? t(`gate.${key}`) : key}
        tone={action?.tone}
        radius={RADII.parentCard}
        style={[styles.key, { minHeight: keyHeight }]}
        onPress={() => onKeyPress(key)}
      >
        {action ? (
          <Illustration id={action.icon} size={34 * uiScale} />
        ) : (
          <AppText
            isBold
            size={FONT_SIZES.title * uiScale}
            maxFontSizeMultiplier={MAXIMUM_DIGIT_FONT_SCALE}
          >
            {key}
          </AppText>
        )}
      </RaisedButton>
    );
  };

  return (
    <View style={styles.pad}>
      {KEY_ROWS.map(row => (
        <View key={row[0]} style={styles.row}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: 8 },
  row: { flexDirection: 'row', gap: 10 },
  key: { flex: 1 },
});
