import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TONES } from '../../config/theme';
import { IconButton } from './IconButton';

/** Steps back one page, card or question. Its arrow is the mirrored Next icon. */
export function PreviousButton({ isDisabled, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="icon_next"
      iconStyle={styles.mirrored}
      label={t('common.previous')}
      tone={isDisabled ? TONES.muted : TONES.primary}
      isDisabled={isDisabled}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
