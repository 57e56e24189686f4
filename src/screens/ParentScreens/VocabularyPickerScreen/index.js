import { CommonActions } from '@react-navigation/native';
import xorBy from 'lodash/xorBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { Notice } from '../../../components/parent/Notice';
import { MaximumFontScaleContext } from '../../../components/shared/AppText';
import { Gradient } from '../../../components/shared/Gradient';
import { LightStatusBar } from '../../../components/shared/LightStatusBar';
import {
  GRADIENTS,
  MAXIMUM_CONTENT_WIDTH,
  SCREEN_MARGIN,
} from '../../../config/theme';
import { PICKER_TOPICS } from '../../../content/schoolWords/topics';
import { searchVocabulary } from '../../../domain/vocabularySearch';
import {
  createKnownEntry,
  parseStoredWord,
} from '../../../domain/wordListParsing';
import { useFocusedCallback } from '../../../hooks/useFocusedCallback';
import { PickerFooter } from './components/PickerFooter';
import { PickerHeader } from './components/PickerHeader';
import { WordRow } from './components/WordRow';

const MAXIMUM_FONT_SCALE = 1.5;
const [ALL_TOPICS] = PICKER_TOPICS;

/**
 * Adds words to, and removes them from, the list `texts`. Each tap is sent at
 * once to the route `listRouteKey`, so no way of leaving loses a pick. It does
 * not use ParentScreenLayout, inside whose ScrollView a list is not virtualised.
 */
export function VocabularyPickerScreen({ navigation, route }) {
  const { texts = [], listRouteKey } = route.params ?? {};
  const { t } = useTranslation();
  const [entries, setEntries] = useState(() => texts.map(parseStoredWord));
  const [filter, setFilter] = useState({ query: '', topic: ALL_TOPICS });
  const words = useMemo(() => searchVocabulary(filter), [filter]);
  const selectedKeys = new Set(entries.map(({ key }) => key));
  const isSelected = (word, subject) =>
    selectedKeys.has(createKnownEntry(word, subject).key);

  const toggleEntry = useLatestCallback(entry => {
    const nextEntries = xorBy(entries, [entry], 'key');
    setEntries(nextEntries);
    navigation.dispatch({
      ...CommonActions.setParams({
        pickedTexts: nextEntries.map(({ text }) => text),
      }),
      source: listRouteKey,
    });
  });

  const finishPicking = useFocusedCallback(() => navigation.goBack());

  const renderWord = ({ item: word }) => (
    <WordRow
      word={word}
      isChineseSelected={isSelected(word, 'chinese')}
      isEnglishSelected={isSelected(word, 'english')}
      onToggle={toggleEntry}
    />
  );

  return (
    <MaximumFontScaleContext value={MAXIMUM_FONT_SCALE}>
      <View testID="vocabulary-picker" style={styles.screen}>
        <LightStatusBar />
        <Gradient colors={GRADIENTS.warm} style={StyleSheet.absoluteFill} />
        <PickerHeader
          {...filter}
          onQueryChange={query => setFilter({ query, topic: ALL_TOPICS })}
          onTopicSelect={topic => setFilter({ query: '', topic })}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
          <FlatList
            key={`${filter.topic.id}/${filter.query}`}
            data={words}
            renderItem={renderWord}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <Notice
                testID="no-search-results"
                icon="dino_think"
                message={t('schoolWords.picker.noResults')}
              />
            }
          />
        </KeyboardAvoidingView>
        <PickerFooter wordCount={entries.length} onDone={finishPicking} />
      </View>
    </MaximumFontScaleContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: {
    alignSelf: 'center',
    gap: 10,
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    padding: SCREEN_MARGIN,
  },
});
