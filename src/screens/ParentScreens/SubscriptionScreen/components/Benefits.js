import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { FONT_SIZES } from '../../../../config/theme';

const BENEFIT_ILLUSTRATIONS = {
  courses: 'blocks',
  practice: 'ladder',
  words: 'pencil',
  stories: 'book',
};

export function Benefits() {
  const { t } = useTranslation();
  return (
    <ParentCard title={t('billing.benefitsTitle')}>
      {Object.entries(BENEFIT_ILLUSTRATIONS).map(([name, illustration]) => (
        <View key={name} style={styles.row}>
          <Illustration id={illustration} size={36} />
          <AppText size={FONT_SIZES.caption} style={styles.text}>
            {t(`billing.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </ParentCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
