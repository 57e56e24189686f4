import { useTranslation } from 'react-i18next';
import { ParentCard } from '../../../components/parent/ParentCard';
import { ParentScreenLayout } from '../../../components/parent/ParentScreenLayout';
import { AppText } from '../../../components/shared/AppText';

/** Shows the bundled `document`: 'terms' or 'privacy'. */
export function LegalDocumentScreen({ route }) {
  const { t } = useTranslation();
  const { title, sections } = t(`billing.${route.params.document}`, {
    returnObjects: true,
  });
  return (
    <ParentScreenLayout testID="legal-document" title={title}>
      {sections.map(({ heading, text }) => (
        <ParentCard key={heading} title={heading}>
          <AppText selectable size={16}>
            {text}
          </AppText>
        </ParentCard>
      ))}
    </ParentScreenLayout>
  );
}
