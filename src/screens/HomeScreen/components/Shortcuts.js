import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { EDGE_HEIGHT } from '../../../components/shared/RaisedButton';
import { ROUTES } from '../../../config/routeNames';
import { selectSchoolWordList } from '../../../state/schoolWordsSlice';
import { DailyPlanButton } from './DailyPlanButton';
import { ShortcutButton } from './ShortcutButton';

const TABLET_BUTTON_SIZE = 96;

/** Loads the vocabulary, so it renders only for a child with a word list, and after the first frame. */
function LazySchoolWordsButton({ size }) {
  const { SchoolWordsButton } = require('./SchoolWordsButton');
  return <SchoolWordsButton size={size} />;
}

/** The row of buttons, `size` points high, for today's plan, the school words and the stickers. */
export function Shortcuts({ doneStepCount, size }) {
  const { t } = useTranslation();
  const { texts } = useSelector(selectSchoolWordList);
  const hasWordList = useDeferredValue(texts.length > 0, false);
  return (
    <View style={[styles.row, { height: size + EDGE_HEIGHT, gap: size / 10 }]}>
      <DailyPlanButton
        doneCount={doneStepCount}
        size={size}
        isNarrow={hasWordList && size < TABLET_BUTTON_SIZE}
      />
      {hasWordList && <LazySchoolWordsButton size={size} />}
      <ShortcutButton
        testID="stickers-button"
        label={t('stickers.title')}
        illustration="icon_sticker_album"
        routeName={ROUTES.stickers}
        size={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
