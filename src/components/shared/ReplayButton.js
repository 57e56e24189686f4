import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function ReplayButton(buttonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      testID="replay"
      icon="icon_replay"
      label={t('common.replay')}
      {...buttonProps}
    />
  );
}
