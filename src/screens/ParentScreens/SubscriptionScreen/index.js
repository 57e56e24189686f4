import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { LinkRow } from '../../../components/parent/LinkRow';
import { Notice } from '../../../components/parent/Notice';
import { ParentCard } from '../../../components/parent/ParentCard';
import { ParentScreenLayout } from '../../../components/parent/ParentScreenLayout';
import { AppText } from '../../../components/shared/AppText';
import { PillButton } from '../../../components/shared/PillButton';
import { ROUTES } from '../../../config/routeNames';
import { MANAGE_SUBSCRIPTION_URLS } from '../../../config/subscription';
import { FONT_SIZES, TONES } from '../../../config/theme';
import { getSubscriptionStatus } from '../../../domain/entitlement';
import { useServices } from '../../../hooks/useServices';
import { purchasePlan, restorePurchases } from '../../../state/billingThunks';
import { selectEntitlement } from '../../../state/selectors/appSelectors';
import { Benefits } from './components/Benefits';
import { PlanOffer } from './components/PlanOffer';
import { Progress } from './components/Progress';
import { useBillingRequest } from './hooks/useBillingRequest';

const STORE = Platform.OS === 'ios' ? 'appStore' : 'playStore';
// A cancelled purchase and a success need no message of their own.
const REPORTED_OUTCOMES = ['busy', 'failed', 'none', 'offline', 'pending'];

function RequestOutcome({ outcome, storeName }) {
  const { t } = useTranslation();
  return outcome === 'busy' ? (
    <Progress
      testID="billing-busy"
      message={t('billing.busy', { storeName })}
    />
  ) : (
    <Notice
      testID={`billing-${outcome}`}
      icon={outcome === 'pending' ? 'clock' : undefined}
      message={t(`billing.outcome.${outcome}`)}
    />
  );
}

function SubscriptionSheet({ navigation, status }) {
  const { t } = useTranslation();
  const { outcome, isBusy, runRequest } = useBillingRequest();
  const isSubscribed = status === 'subscribed';
  const storeName = t(`billing.stores.${STORE}`);

  return (
    <ParentScreenLayout
      testID="subscription"
      title={t('parent.subscription')}
      subtitle={t('billing.subtitle')}
      illustration={isSubscribed ? 'dino_cheer' : 'dino_key'}
      footer={
        REPORTED_OUTCOMES.includes(outcome) && (
          <RequestOutcome outcome={outcome} storeName={storeName} />
        )
      }
    >
      {status !== 'free' && (
        <Notice
          testID={`status-${status}`}
          icon={isSubscribed ? 'icon_crown' : 'icon_padlock'}
          message={t(`billing.status.${status}`)}
        />
      )}
      <Benefits />
      {!isSubscribed && (
        <PlanOffer
          storeName={storeName}
          isBusy={isBusy}
          onSubscribe={productId => runRequest(purchasePlan(productId))}
        />
      )}
      <PillButton
        testID="restore"
        label={t('billing.restore')}
        tone={TONES.surface}
        isDisabled={isBusy}
        onPress={() => runRequest(restorePurchases())}
      />
      <ParentCard title={t('billing.freeTitle')}>
        <AppText size={FONT_SIZES.caption}>{t('billing.free')}</AppText>
      </ParentCard>
      <ParentCard>
        <LinkRow
          testID="manage-subscription"
          title={t('billing.manage')}
          caption={t(`billing.cancelSteps.${STORE}`)}
          onPress={() => Linking.openURL(MANAGE_SUBSCRIPTION_URLS[STORE])}
        />
        {['terms', 'privacy'].map(document => (
          <LinkRow
            key={document}
            testID={`open-${document}`}
            title={t(`billing.${document}.title`)}
            onPress={() =>
              navigation.navigate(ROUTES.legalDocument, { document })
            }
          />
        ))}
      </ParentCard>
    </ParentScreenLayout>
  );
}

export function SubscriptionScreen({ navigation }) {
  const { getTime } = useServices();
  const status = getSubscriptionStatus(
    useSelector(selectEntitlement),
    getTime(),
  );
  // Unlocking starts a fresh sheet: scrolled to the good news, without older messages.
  return (
    <SubscriptionSheet
      key={status === 'subscribed'}
      navigation={navigation}
      status={status}
    />
  );
}
