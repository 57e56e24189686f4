import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice } from '../../../../components/parent/Notice';
import { PillButton } from '../../../../components/shared/PillButton';
import { ROUTES } from '../../../../config/routeNames';
import { TONES } from '../../../../config/theme';
import { useReviewSet } from '../../../../hooks/useReviewSet';
import {
  selectMasteredCount,
  selectRevisionItems,
} from '../../../../state/selectors/reportSelectors';

const selectHasReviewItems = state =>
  selectRevisionItems(state).length + selectMasteredCount(state) > 0;

export function ReportActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createQuestionIds = useReviewSet();
  const hasReviewItems = useSelector(selectHasReviewItems);
  const [isLocked, setIsLocked] = useState(false);

  const startPractice = () => {
    const questionIds = createQuestionIds();
    if (questionIds.length === 0) {
      setIsLocked(true);
      return;
    }
    // Without the parent screens beneath it, Back takes the child to Home.
    navigation.reset({
      index: 1,
      routes: [
        { name: ROUTES.home },
        { name: ROUTES.gamePlayer, params: { questionIds } },
      ],
    });
  };

  return (
    <>
      {isLocked && (
        <Notice
          testID="practice-locked"
          icon="icon_padlock"
          message={t('report.revision.locked')}
        />
      )}
      <View style={styles.row}>
        <PillButton
          testID="generate-practice"
          label={t('report.revision.generate')}
          isDisabled={!hasReviewItems}
          style={styles.button}
          onPress={startPractice}
        />
        <PillButton
          testID="open-certificate"
          tone={TONES.surface}
          label={t('report.certificate.open')}
          style={styles.button}
          onPress={() => navigation.navigate(ROUTES.certificate)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
