import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN_STYLE } from '../../../../components/parent/ParentScreenFrame';
import { TextField } from '../../../../components/parent/TextField';
import { AppText } from '../../../../components/shared/AppText';
import { BackButton } from '../../../../components/shared/BackButton';
import { TapTarget } from '../../../../components/shared/TapTarget';
import {
  COLORS,
  MAXIMUM_CONTENT_WIDTH,
  RADII,
  SCREEN_MARGIN,
  TOUCH_TARGETS,
} from '../../../../config/theme';
import { PICKER_TOPICS } from '../../../../content/schoolWords/topics';
import { useIsFirstFrame } from '../../../../hooks/useIsFirstFrame';
import { useLayout } from '../../../../hooks/useLayout';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';

const MINIMUM_TAB_WIDTH = 66;

function TopicTab({ topic, isSelected, onSelect }) {
  const { getText } = useLocalizedText();
  return (
    <TapTarget
      testID={`topic-${topic.id}`}
      role="tab"
      aria-selected={isSelected}
      label={getText(topic.title)}
      style={[styles.tab, isSelected && styles.selectedTab]}
      onPress={() => onSelect(topic)}
    >
      <AppText
        isBold
        color={isSelected ? COLORS.colorPrimaryDark : COLORS.textInverse}
      >
        {getText(topic.title)}
      </AppText>
    </TapTarget>
  );
}

/** Back, the search field and the topics, which stay in view above the list. */
export function PickerHeader({ query, topic, onQueryChange, onTopicSelect }) {
  const { t } = useTranslation();
  const { width } = useLayout();
  const topics = useIsFirstFrame()
    ? PICKER_TOPICS.slice(0, Math.ceil(width / MINIMUM_TAB_WIDTH))
    : PICKER_TOPICS;
  const columnInset = Math.max(0, width - MAXIMUM_CONTENT_WIDTH) / 2;
  return (
    <>
      <View style={styles.searchRow}>
        <BackButton size={TOUCH_TARGETS.parent} />
        <View style={styles.field}>
          <TextField
            testID="vocabulary-search"
            label={t('schoolWords.picker.search')}
            placeholder={t('schoolWords.picker.search')}
            autoCapitalize="none"
            enterKeyHint="search"
            style={styles.input}
            value={query}
            onChangeText={onQueryChange}
          />
        </View>
      </View>
      <ScrollView
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: columnInset + SCREEN_MARGIN,
        }}
      >
        {topics.map(option => (
          <TopicTab
            key={option.id}
            topic={option}
            isSelected={option === topic}
            onSelect={onTopicSelect}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  field: { flex: 1 },
  input: { backgroundColor: COLORS.surface },
  tab: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGETS.parent,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
  },
  selectedTab: { backgroundColor: COLORS.surface },
});
