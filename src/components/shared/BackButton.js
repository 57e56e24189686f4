import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = () => {
    // A repeated tap arrives after the screen has already left.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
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
