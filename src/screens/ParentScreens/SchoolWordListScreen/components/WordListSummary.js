import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { WorksheetButtons } from '../../../../components/parent/WorksheetButtons';
import { AppText } from '../../../../components/shared/AppText';
import { PillButton } from '../../../../components/shared/PillButton';
import { ROUTES } from '../../../../config/routeNames';
import { FONT_SIZES, TONES } from '../../../../config/theme';
import {
  classifyEntries,
  listCharacters,
} from '../../../../domain/schoolWords';
import { useIsContentOpen } from '../../../../hooks/useSchoolWordActivities';
import { WordChips } from './WordChips';

/** A card for the `entries` and handwriting `characters` of one `status`; nothing if it has neither. */
function StatusCard({ status, entries, characters = [], children }) {
  const { t } = useTranslation();
  if (entries.length === 0 && characters.length === 0) {
    return null;
  }
  return (
    <ParentCard
      testID={`words-${status}`}
      title={t(`schoolWords.list.${status}.title`)}
      caption={t(`schoolWords.list.${status}.caption`)}
    >
      {entries.length > 0 && <WordChips entries={entries} />}
      {characters.length > 0 && (
        <AppText size={FONT_SIZES.caption}>
          {t('schoolWords.list.handwriting', {
            characters: characters.join(' '),
          })}
        </AppText>
      )}
      {children}
    </ParentCard>
  );
}

/** Shows what becomes of each of `entries`, and offers their worksheets. */
export function WordListSummary({ entries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = useIsContentOpen();
  const { open, locked, unknownEntries } = classifyEntries(entries, isOpen);
  return (
    <>
      <StatusCard status="unknown" entries={unknownEntries} />
      <StatusCard status="open" {...open} />
      <StatusCard status="locked" {...locked}>
        <PillButton
          testID="see-plans"
          icon="icon_crown"
          label={t('schoolWords.list.seePlans')}
          tone={TONES.surface}
          onPress={() => navigation.navigate(ROUTES.subscription)}
        />
      </StatusCard>
      <WorksheetButtons
        characters={listCharacters(entries)}
        words={entries
          .filter(({ subject }) => subject === 'english')
          .map(({ text }) => text)}
      />
    </>
  );
}
