import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFocusedCallback } from '../../hooks/useFocusedCallback';
import { IconButton } from './IconButton';

export function BackButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useFocusedCallback(() => navigation.goBack());
  return (
    <IconButton
      testID="back"
      icon="icon_back"
      label={t('common.back')}
      onPress={goBack}
      {...buttonProps}
    />
  );
}
