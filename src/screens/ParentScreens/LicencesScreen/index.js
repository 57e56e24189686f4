import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import licences from '../../../assets/licences.json';
import { LinkRow } from '../../../components/parent/LinkRow';
import { ParentCard } from '../../../components/parent/ParentCard';
import { ParentScreenLayout } from '../../../components/parent/ParentScreenLayout';
import { AppText } from '../../../components/shared/AppText';
import { COLORS, FONT_SIZES } from '../../../config/theme';
import { useIsFirstFrame } from '../../../hooks/useIsFirstFrame';

const FIRST_FRAME_COUNT = 8;
const ABOUT_KEYS = ['voices', 'pictures', 'characters', 'privacy'];

export function LicencesScreen() {
  const { t } = useTranslation();
  const isFirstFrame = useIsFirstFrame();
  const [expandedName, setExpandedName] = useState(null);
  return (
    <ParentScreenLayout testID="licences" title={t('parent.licences')}>
      <ParentCard title={t('common.appName')}>
        {ABOUT_KEYS.map(key => (
          <AppText key={key} size={FONT_SIZES.caption}>
            {t(`parent.about.${key}`)}
          </AppText>
        ))}
      </ParentCard>
      <ParentCard title={t('parent.licenceNotices')}>
        {licences
          .slice(0, isFirstFrame ? FIRST_FRAME_COUNT : Infinity)
          .map(({ name, licence, text }) => (
            <View key={name}>
              <LinkRow
                testID={`licence-${name}`}
                title={name}
                caption={licence}
                isExpanded={name === expandedName}
                onPress={() =>
                  setExpandedName(name === expandedName ? null : name)
                }
              />
              {name === expandedName && (
                <AppText selectable size={13} color={COLORS.textSecondary}>
                  {text}
                </AppText>
              )}
            </View>
          ))}
      </ParentCard>
    </ParentScreenLayout>
  );
}
