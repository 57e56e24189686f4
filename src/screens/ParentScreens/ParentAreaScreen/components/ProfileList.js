import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { LinkRow } from '../../../../components/parent/LinkRow';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { useIsTextCramped } from '../../../../components/parent/useIsTextCramped';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { TapTarget } from '../../../../components/shared/TapTarget';
import { MAXIMUM_PROFILE_COUNT } from '../../../../config/constants';
import { ROUTES } from '../../../../config/routeNames';
import {
  COLORS,
  FONT_SIZES,
  RADII,
  TOUCH_TARGETS,
} from '../../../../config/theme';
import { switchProfile } from '../../../../state/profilesSlice';
import {
  selectActiveProfileId,
  selectProfiles,
} from '../../../../state/selectors/profileSelectors';

function ProfileRow({ profile, isActive }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isTextCramped = useIsTextCramped();
  const { id, nickname, avatarId, classLevel } = profile;
  const status = t(isActive ? 'parent.playingNow' : 'parent.tapToSwitch');
  return (
    <View style={[styles.row, isActive && styles.activeRow]}>
      <TapTarget
        testID={`switch-profile-${id}`}
        role="radio"
        aria-checked={isActive}
        label={nickname}
        pressedScale={0.98}
        style={styles.profile}
        onPress={() => dispatch(switchProfile(id))}
      >
        {!isTextCramped && <Illustration id={avatarId} size={48} />}
        <View style={styles.texts}>
          <AppText isBold>{nickname}</AppText>
          <AppText size={FONT_SIZES.caption} color={COLORS.textSecondary}>
            {`${t(`classes.${classLevel}`)} · ${status}`}
          </AppText>
        </View>
      </TapTarget>
      <TapTarget
        testID={`edit-profile-${id}`}
        label={t('parent.editProfile', { nickname })}
        style={styles.edit}
        onPress={() =>
          navigation.navigate(ROUTES.profileEditor, { profileId: id })
        }
      >
        <Illustration id="icon_edit" size={30} />
      </TapTarget>
    </View>
  );
}

export function ProfileList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useSelector(selectProfiles);
  const activeId = useSelector(selectActiveProfileId);
  return (
    <ParentCard title={t('parent.children')}>
      {profiles.map(profile => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          isActive={profile.id === activeId}
        />
      ))}
      {profiles.length < MAXIMUM_PROFILE_COUNT ? (
        <LinkRow
          testID="add-profile"
          icon="icon_plus"
          title={t('profile.add')}
          onPress={() => navigation.navigate(ROUTES.profileEditor)}
        />
      ) : (
        <AppText size={FONT_SIZES.caption} color={COLORS.textSecondary}>
          {t('parent.profileLimit', { maximum: MAXIMUM_PROFILE_COUNT })}
        </AppText>
      )}
    </ParentCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: RADII.chip + 4,
    borderWidth: 2,
    borderColor: COLORS.primarySurface,
  },
  activeRow: {
    borderColor: COLORS.colorPrimary,
    backgroundColor: COLORS.primarySurface,
  },
  profile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  edit: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGETS.parent,
    height: TOUCH_TARGETS.parent,
  },
});
