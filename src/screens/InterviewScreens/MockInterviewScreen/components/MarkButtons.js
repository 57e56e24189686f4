import { useTranslation } from 'react-i18next';
import { TONES } from '../../../../config/theme';
import { LabeledButton } from '../../components/LabeledButton';
import { useIsSettled } from '../hooks/useIsSettled';

export const MARK_STYLES = {
  practiseAgain: { icon: 'icon_replay', tone: TONES.orange },
  confident: { icon: 'icon_tick', tone: TONES.green },
};

/** The parent's two marks for one question; give it the question's id as `key`. */
export function MarkButtons({ onMark }) {
  const { t } = useTranslation();
  const isSettled = useIsSettled();
  return Object.entries(MARK_STYLES).map(([mark, markStyle]) => (
    <LabeledButton
      key={mark}
      testID={`mark-${mark}`}
      label={t(`interview.mock.marks.${mark}`)}
      isDisabled={!isSettled}
      onPress={() => onMark(mark)}
      {...markStyle}
    />
  ));
}
