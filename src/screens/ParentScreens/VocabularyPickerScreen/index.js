import { CommonActions } from '@react-navigation/native';
import xorBy from 'lodash/xorBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { EmptyCard } from '../../../components/parent/EmptyCard';
import {
  COLUMN_STYLE,
  ParentScreenFrame,
} from '../../../components/parent/ParentScreenFrame';
import { SCREEN_MARGIN } from '../../../config/theme';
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
    <ParentScreenFrame
      testID="vocabulary-picker"
      header={
        <PickerHeader
          {...filter}
          onQueryChange={query => setFilter({ query, topic: ALL_TOPICS })}
          onTopicSelect={topic => setFilter({ query: '', topic })}
        />
      }
      footer={
        <PickerFooter wordCount={entries.length} onDone={finishPicking} />
      }
    >
      <FlatList
        key={`${filter.topic.id}/${filter.query}`}
        data={words}
        renderItem={renderWord}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="always"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyCard
            testID="no-search-results"
            illustration="dino_think"
            title={t('schoolWords.picker.noResultsTitle')}
            message={t('schoolWords.picker.noResults')}
          />
        }
      />
    </ParentScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { ...COLUMN_STYLE, gap: 10, paddingVertical: SCREEN_MARGIN },
});
