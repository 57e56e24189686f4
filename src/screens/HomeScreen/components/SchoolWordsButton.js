import { ROUTES } from '../../../config/routeNames';
import { SCHOOL_WORDS_MENU } from '../../../content/schoolWords';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { useSchoolWordActivities } from '../../../hooks/useSchoolWordActivities';
import { ShortcutButton } from './ShortcutButton';

/** Opens the school words, if the child may open any of them. */
export function SchoolWordsButton({ size }) {
  const { getText } = useLocalizedText();
  const hasActivities = useSchoolWordActivities().length > 0;
  return (
    hasActivities && (
      <ShortcutButton
        testID="school-words-button"
        label={getText(SCHOOL_WORDS_MENU.title)}
        illustration={SCHOOL_WORDS_MENU.illustration}
        routeName={ROUTES.schoolWords}
        size={size}
      />
    )
  );
}
