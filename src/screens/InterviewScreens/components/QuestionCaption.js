import { FONTS } from '../../../config/fonts';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { TeacherCaption } from './TeacherCaption';

/** Captions `text` in the interface language. A question asked in English always shows its English words. */
export function QuestionCaption({ text, spokenLanguage }) {
  const { language, getText } = useLocalizedText();
  return spokenLanguage === 'en' ? (
    <TeacherCaption
      caption={text.en}
      translation={language === 'en' ? undefined : getText(text)}
      fontFamily={FONTS.taughtLatinBold}
    />
  ) : (
    <TeacherCaption caption={getText(text)} />
  );
}
