import { useTranslation } from 'react-i18next';
import { ToySession } from '../../../components/actionToys/ToySession';
import { Dino } from '../../../components/shared/Dino';
import { BUBBLE_TOY } from '../../../content/playZone/actionToys';
import { BubbleMenu } from './components/BubbleMenu';
import { BubbleRound } from './components/BubbleRound';

/** The menu, or with `{ optionId, voiceId }` the bubbles. */
export function BubblePopScreen({ route: { params } }) {
  const { t } = useTranslation();
  return params?.optionId ? (
    <ToySession
      toy={BUBBLE_TOY}
      Round={BubbleRound}
      finishTitle={t('actionToys.bubbles.finish')}
      renderPrize={size => <Dino pose="cheer" size={size} />}
      {...params}
    />
  ) : (
    <BubbleMenu />
  );
}
