import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import {
  FONT_SIZES,
  PALETTE,
  RADII,
  SOFT_SHADOW,
} from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';

/** The string `artToys.<noticeKey>` at the top of the paper. */
export function PaperNotice({ noticeKey }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  return (
    <View testID={`notice-${noticeKey}`} style={styles.notice}>
      <Illustration id="dino_think" size={40 * uiScale} />
      <AppText isBold size={FONT_SIZES.caption * uiScale}>
        {t(`artToys.${noticeKey}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...SOFT_SHADOW,
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 2,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.yellow200,
    pointerEvents: 'none',
  },
});
