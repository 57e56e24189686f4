import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyCard } from '../../../components/parent/EmptyCard';
import { ParentScreenLayout } from '../../../components/parent/ParentScreenLayout';
import { PillButton } from '../../../components/shared/PillButton';
import { ROUTES } from '../../../config/routeNames';
import { CHAPTERS } from '../../../content/chapters';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { selectActiveProfile } from '../../../state/selectors/profileSelectors';
import { selectCertificates } from '../../../state/selectors/reportSelectors';
import { CertificateViewer } from './components/CertificateViewer';

export function CertificateScreen({ navigation }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const profile = useSelector(selectActiveProfile);
  const certificates = useSelector(selectCertificates);

  return (
    <ParentScreenLayout
      testID="certificate"
      title={t('report.certificate.title')}
      illustration="dino_cheer"
    >
      {certificates.length > 0 ? (
        <CertificateViewer certificates={certificates} profile={profile} />
      ) : (
        <EmptyCard
          testID="certificate-empty"
          illustration="dino_think"
          title={t('report.certificate.emptyTitle')}
          message={t('report.certificate.emptyMessage', {
            nickname: profile.nickname,
            chapter: getText(CHAPTERS[1].title),
          })}
          style={styles.emptyCard}
        >
          <PillButton
            label={t('report.firstDay.action')}
            onPress={() => navigation.popTo(ROUTES.home)}
          />
        </EmptyCard>
      )}
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  emptyCard: { marginVertical: 'auto' },
});
