import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, TOUCH_TARGETS } from '../../config/theme';
import { AppText } from '../shared/AppText';
import { TapTarget } from '../shared/TapTarget';
import { useIsTextCramped } from './useIsTextCramped';

/** Radio buttons in a wrapping row. Each of `options` is `{ value, label, caption }`. */
export function OptionPicker({ options, value, onChange, testIDPrefix }) {
  const isTextCramped = useIsTextCramped();
  return (
    <View role="radiogroup" style={styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? COLORS.textInverse : COLORS.textPrimary;
        return (
          <TapTarget
            key={option.value}
            testID={`${testIDPrefix}-${option.value}`}
            role="radio"
            aria-checked={isSelected}
            label={
              option.caption
                ? `${option.label}, ${option.caption}`
                : option.label
            }
            style={[
              styles.option,
              isTextCramped && styles.twoColumnOption,
              isSelected && styles.selectedOption,
            ]}
            onPress={() => onChange(option.value)}
          >
            <AppText isBold size={16} color={color}>
              {option.label}
            </AppText>
            {option.caption && (
              <AppText size={12} color={color}>
                {option.caption}
              </AppText>
            )}
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGETS.parent,
    minHeight: TOUCH_TARGETS.parent,
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.primarySurface,
  },
  twoColumnOption: { minWidth: '40%' },
  selectedOption: { backgroundColor: COLORS.colorPrimary },
});
