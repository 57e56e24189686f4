import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ROUTES } from '../../../../config/routeNames';
import { MAXIMUM_SCHOOL_WORD_COUNT } from '../../../../domain/schoolWords';
import {
  formatWordList,
  parseStoredWord,
  parseWordList,
} from '../../../../domain/wordListParsing';
import { useSchoolWordEntries } from '../../../../hooks/useSchoolWordActivities';
import { saveSchoolWordList } from '../../../../state/schoolWordsSlice';
import { selectActiveProfileId } from '../../../../state/selectors/profileSelectors';

const listTexts = entries => entries.map(({ text }) => text);

/** Holds the text being edited, and saves its words for the active child. */
export function useWordListDraft() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const profileId = useSelector(selectActiveProfileId);
  const savedEntries = useSchoolWordEntries();
  const [text, setText] = useState(() => formatWordList(savedEntries));
  const entries = useMemo(() => parseWordList(text), [text]);
  const isOverLimit = entries.length > MAXIMUM_SCHOOL_WORD_COUNT;

  // The vocabulary picker sets this parameter on each tap.
  const pickedTexts = route.params?.pickedTexts;
  useEffect(() => {
    if (pickedTexts) {
      setText(formatWordList(pickedTexts.map(parseStoredWord)));
    }
  }, [pickedTexts]);

  return {
    text,
    setText,
    entries,
    isOverLimit,
    hasUnsavedChanges: formatWordList(entries) !== formatWordList(savedEntries),
    saveList: () =>
      dispatch(saveSchoolWordList({ profileId, texts: listTexts(entries) })),
    openPicker: () =>
      navigation.navigate(ROUTES.vocabularyPicker, {
        texts: listTexts(entries),
        listRouteKey: route.key,
      }),
  };
}
