import { useSelector } from 'react-redux';
import { selectLanguage } from '../state/selectors/appSelectors';

/**
 * Returns readers for content text, `{ zhHant, en }`: `getText` in the
 * interface language, and `getSubtitle` in the other one.
 */
export function useLocalizedText() {
  const language = useSelector(selectLanguage);
  const otherLanguage = language === 'en' ? 'zhHant' : 'en';
  return {
    language,
    getText: text => text[language],
    getSubtitle: text => text[otherLanguage],
  };
}
