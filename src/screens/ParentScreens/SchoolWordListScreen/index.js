import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DiscardChangesDialog } from '../../../components/parent/DiscardChangesDialog';
import { EmptyCard } from '../../../components/parent/EmptyCard';
import { Notice } from '../../../components/parent/Notice';
import { ParentScreenLayout } from '../../../components/parent/ParentScreenLayout';
import { AfterFirstFrame } from '../../../components/shared/AfterFirstFrame';
import { PillButton } from '../../../components/shared/PillButton';
import { ROUTES } from '../../../config/routeNames';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useSchoolWordActivities } from '../../../hooks/useSchoolWordActivities';
import { selectHasWriteFailed } from '../../../state/selectors/appSelectors';
import { selectActiveProfile } from '../../../state/selectors/profileSelectors';
import { WordListEditor } from './components/WordListEditor';
import { WordListSummary } from './components/WordListSummary';
import { useWordListDraft } from './hooks/useWordListDraft';

function SavedNotice({ nickname, onPractise }) {
  const { t } = useTranslation();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  const hasActivities = useSchoolWordActivities().length > 0;
  if (hasWriteFailed) {
    return (
      <Notice
        testID="word-list-write-failed"
        message={t('schoolWords.list.writeFailed')}
      />
    );
  }
  return (
    <Notice
      testID="word-list-saved"
      icon="icon_star"
      message={t(`schoolWords.list.${hasActivities ? 'ready' : 'saved'}`, {
        nickname,
      })}
    >
      {hasActivities && (
        <PillButton
          testID="practise-school-words"
          label={t('schoolWords.list.practise')}
          onPress={onPractise}
        />
      )}
    </Notice>
  );
}

export function SchoolWordListScreen({ navigation }) {
  const { t } = useTranslation();
  const { nickname } = useSelector(selectActiveProfile);
  const draft = useWordListDraft();
  const discard = useDiscardConfirmation(draft.hasUnsavedChanges);
  const hasWords = draft.entries.length > 0;

  // Without the parent screens beneath it, Back takes the child to Home.
  const openChildMenu = () =>
    navigation.reset({
      index: 1,
      routes: [{ name: ROUTES.home }, { name: ROUTES.schoolWords }],
    });

  return (
    <ParentScreenLayout
      testID="school-word-list"
      title={t('schoolWords.list.title')}
      subtitle={nickname}
    >
      <WordListEditor draft={draft} />
      {!hasWords && (
        <EmptyCard
          testID="word-list-empty"
          illustration="schoolbag"
          title={t('schoolWords.child.emptyTitle')}
          message={t('schoolWords.list.empty')}
        />
      )}
      {hasWords && !draft.hasUnsavedChanges && (
        <SavedNotice nickname={nickname} onPractise={openChildMenu} />
      )}
      <AfterFirstFrame>
        {!draft.isOverLimit && <WordListSummary entries={draft.entries} />}
      </AfterFirstFrame>
      {discard.isAsking && <DiscardChangesDialog discard={discard} />}
    </ParentScreenLayout>
  );
}
