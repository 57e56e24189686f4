import { useTranslation } from 'react-i18next';
import { COLORS, FONT_SIZES, TONES } from '../../config/theme';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { PillButton } from './PillButton';

/** Asks a grown-up before an action that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  return (
    <Dialog testID="confirm-dialog" onClose={onCancel}>
      <AppText role="heading" isBold size={FONT_SIZES.label} align="center">
        {title}
      </AppText>
      <AppText color={COLORS.textSecondary} align="center">
        {message}
      </AppText>
      <PillButton
        testID="dialog-confirm"
        label={confirmLabel}
        tone={TONES.danger}
        onPress={onConfirm}
      />
      <PillButton
        testID="dialog-cancel"
        label={t('common.cancel')}
        tone={TONES.surface}
        onPress={onCancel}
      />
    </Dialog>
  );
}
