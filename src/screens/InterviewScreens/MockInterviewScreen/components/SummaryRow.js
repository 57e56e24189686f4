import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { TapTarget } from '../../../../components/shared/TapTarget';
import {
  COLORS,
  FONT_SIZES,
  RADII,
  TOUCH_TARGETS,
} from '../../../../config/theme';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { MARK_STYLES } from './MarkButtons';

function MarkOption({ mark, isSelected, ...tapProps }) {
  const { t } = useTranslation();
  const { icon, tone } = MARK_STYLES[mark];
  const label = t(`interview.mock.marks.${mark}`);
  const selectedStyle = { backgroundColor: tone.face, borderColor: tone.edge };
  return (
    <TapTarget
      role="radio"
      aria-checked={isSelected}
      label={label}
      style={[styles.option, isSelected && selectedStyle]}
      {...tapProps}
    >
      {isSelected && <Illustration id={icon} size={22} />}
      <AppText
        isBold={isSelected}
        size={FONT_SIZES.caption}
        align="center"
        style={styles.optionLabel}
      >
        {label}
      </AppText>
    </TapTarget>
  );
}

/** One asked question with its `mark`, which the parent can change. A question to practise shows its tip. */
export function SummaryRow({ question, mark, onMark }) {
  const { getText } = useLocalizedText();
  return (
    <ParentCard testID={`summary-${question.id}`}>
      <View style={styles.row}>
        <Illustration
          id={question.illustration}
          width={72}
          height={54}
          style={styles.picture}
        />
        <AppText isBold style={styles.prompt}>
          {getText(question.prompt)}
        </AppText>
      </View>
      {mark === 'practiseAgain' && (
        <AppText size={FONT_SIZES.caption} color={COLORS.textSecondary}>
          {getText(question.tip)}
        </AppText>
      )}
      <View role="radiogroup" style={styles.row}>
        {Object.keys(MARK_STYLES).map(option => (
          <MarkOption
            key={option}
            testID={`change-mark-${option}`}
            mark={option}
            isSelected={option === mark}
            onPress={() => onMark(option)}
          />
        ))}
      </View>
    </ParentCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  picture: { borderRadius: RADII.chip },
  prompt: { flex: 1 },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGETS.parent,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: RADII.chip,
    borderColor: COLORS.surfaceBorder,
  },
  optionLabel: { flexShrink: 1 },
});
