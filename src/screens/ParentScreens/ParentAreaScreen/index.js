import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { LanguagePicker } from '../../../components/parent/LanguagePicker';
import { LinkRow } from '../../../components/parent/LinkRow';
import { Notice } from '../../../components/parent/Notice';
import { ParentCard } from '../../../components/parent/ParentCard';
import { ParentScreenLayout } from '../../../components/parent/ParentScreenLayout';
import { PillButton } from '../../../components/shared/PillButton';
import { ROUTES } from '../../../config/routeNames';
import { useHasPremium } from '../../../hooks/useContentStatus';
import { retryWrites } from '../../../state/retryWrites';
import { selectHasWriteFailed } from '../../../state/selectors/appSelectors';
import { ProfileList } from './components/ProfileList';
import { VolumeControl } from './components/VolumeControl';

export function ParentAreaScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  const hasPremium = useHasPremium();

  const renderLink = (name, icon, caption = t(`parent.${name}Caption`)) => (
    <LinkRow
      testID={`open-${name}`}
      icon={icon}
      title={t(`parent.${name}`)}
      caption={caption}
      onPress={() => navigation.navigate(ROUTES[name])}
    />
  );

  return (
    <ParentScreenLayout testID="parent-area" title={t('parent.title')}>
      {hasWriteFailed && (
        <Notice testID="write-failed" message={t('parent.writeFailed')}>
          <PillButton
            testID="retry-write"
            label={t('common.retry')}
            onPress={() => dispatch(retryWrites())}
          />
        </Notice>
      )}
      <ProfileList />
      <ParentCard>
        {renderLink('reportCard', 'icon_report')}
        {renderLink('schoolWordList', 'schoolbag')}
        {renderLink(
          'subscription',
          'icon_crown',
          t(hasPremium ? 'parent.subscribed' : 'parent.freePlan'),
        )}
      </ParentCard>
      <VolumeControl />
      <ParentCard
        title={t('parent.language')}
        caption={t('parent.languageCaption')}
      >
        <LanguagePicker />
      </ParentCard>
      <ParentCard>{renderLink('licences', 'icon_document')}</ParentCard>
    </ParentScreenLayout>
  );
}
