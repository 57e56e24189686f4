import { useTranslation } from 'react-i18next';
import { CLASS_LEVELS, MAXIMUM_NICKNAME_LENGTH } from '../../config/constants';
import { OptionPicker } from '../parent/OptionPicker';
import { ParentCard } from '../parent/ParentCard';
import { TextField } from '../parent/TextField';
import { AvatarPicker } from './AvatarPicker';

/** The nickname, avatar and class inputs of a `draft` from useProfileDraft. */
export function ProfileFields({ draft }) {
  const { t } = useTranslation();
  const { fields, nicknameError, setField } = draft;
  const classOptions = CLASS_LEVELS.map(classLevel => ({
    value: classLevel,
    label: t(`classes.${classLevel}`),
    caption: t(`profile.ages.${classLevel}`),
  }));
  return (
    <>
      <ParentCard title={t('profile.nickname')}>
        {/* No maxLength: it cuts off Chinese input methods in mid-composition. */}
        <TextField
          testID="nickname"
          label={t('profile.nickname')}
          placeholder={t('profile.nicknamePlaceholder')}
          value={fields.nickname}
          error={
            nicknameError &&
            t(`profile.nicknameError.${nicknameError}`, {
              maximum: MAXIMUM_NICKNAME_LENGTH,
            })
          }
          autoCapitalize="words"
          enterKeyHint="done"
          onChangeText={text => setField('nickname', text)}
        />
      </ParentCard>
      <ParentCard title={t('profile.avatar')}>
        <AvatarPicker
          value={fields.avatarId}
          onChange={avatarId => setField('avatarId', avatarId)}
        />
      </ParentCard>
      <ParentCard
        title={t('profile.class')}
        caption={t('profile.classCaption')}
      >
        <OptionPicker
          testIDPrefix="class"
          options={classOptions}
          value={fields.classLevel}
          onChange={classLevel => setField('classLevel', classLevel)}
        />
      </ParentCard>
    </>
  );
}
