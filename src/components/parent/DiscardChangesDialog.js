import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../shared/ConfirmDialog';

/** Asks whether to drop unsaved changes. `discard` is the result of useDiscardConfirmation. */
export function DiscardChangesDialog({ discard }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={discard.confirmDiscard}
      onCancel={discard.cancelDiscard}
    />
  );
}
