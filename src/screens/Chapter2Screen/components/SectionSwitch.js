import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import { RaisedButton } from '../../../components/shared/RaisedButton';
import { SCREEN_MARGIN, TONES } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useLocalizedText } from '../../../hooks/useLocalizedText';

/** One picture button for each of `sections`. */
export function SectionSwitch({ sections, selectedSection, onSelect }) {
  const { getText } = useLocalizedText();
  const { uiScale, isCompact } = useLayout();
  const scale = isCompact ? 0.85 : uiScale;
  return (
    <View style={styles.row}>
      {sections.map(section => {
        const isSelected = section === selectedSection;
        return (
          <RaisedButton
            key={section.id}
            testID={`section-${section.id}`}
            label={getText(section.title)}
            aria-selected={isSelected}
            tone={isSelected ? TONES.accent : TONES.surface}
            radius={22 * scale}
            style={[styles.section, { height: 84 * scale }]}
            onPress={() => onSelect(section)}
          >
            <Illustration id={section.illustration} size={46 * scale} />
            <AppText isBold size={17 * scale}>
              {getText(section.title)}
            </AppText>
          </RaisedButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 10,
    paddingTop: 8,
    paddingBottom: 4,
    paddingHorizontal: SCREEN_MARGIN,
  },
  section: { flex: 1, maxWidth: 226 },
});
