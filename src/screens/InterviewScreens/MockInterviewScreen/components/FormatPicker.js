import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { AppText } from '../../../../components/shared/AppText';
import { COLORS, FONT_SIZES, TONES } from '../../../../config/theme';
import { INTERVIEW_SPEECH } from '../../../../content/interview/interviewSpeech';
import { filterByFormat } from '../../../../domain/interviewSelection';
import { useHasPremium } from '../../../../hooks/useContentStatus';
import { PictureRowButton } from '../../components/PictureRowButton';
import { TeacherCaption } from '../../components/TeacherCaption';
import { useTeacherSpeech } from '../../hooks/useTeacherSpeech';
import { ScrollingColumn } from './ScrollingColumn';

const FORMAT_OPTIONS = [
  { format: 'dss', illustration: 'friend', tone: TONES.blue },
  { format: 'traditional', illustration: 'write', tone: TONES.orange },
];

/** Offers the two formats, each with how many of `questions` are marked for practice. */
export function FormatPicker({ questions, marks, onSelect }) {
  const { t } = useTranslation();
  const hasPremium = useHasPremium();
  const practiceQuestions = questions.filter(
    ({ id }) => marks[id] === 'practiseAgain',
  );
  useTeacherSpeech([INTERVIEW_SPEECH.chooseFormat]);
  return (
    <ScrollingColumn testID="format-picker">
      <View>
        <TeacherCaption caption={t('interview.mock.chooseFormat')} />
        <ParentCard>
          {FORMAT_OPTIONS.map(({ format, ...optionProps }) => {
            const total = filterByFormat(practiceQuestions, format).length;
            return (
              <PictureRowButton
                key={format}
                testID={`format-${format}`}
                title={t(`interview.formats.${format}`)}
                captions={[
                  t(`interview.mock.formatDescriptions.${format}`),
                  total > 0 && t('interview.mock.practiseCount', { total }),
                ]}
                onPress={() => onSelect(format)}
                {...optionProps}
              />
            );
          })}
          {!hasPremium && (
            <AppText size={FONT_SIZES.caption}>
              {t('interview.mock.freeNote')}
            </AppText>
          )}
          <AppText size={FONT_SIZES.caption} color={COLORS.textSecondary}>
            {t('interview.mock.disclaimer')}
          </AppText>
        </ParentCard>
      </View>
    </ScrollingColumn>
  );
}
