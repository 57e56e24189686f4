import { useTranslation } from 'react-i18next';
import { ToySession } from '../../../components/actionToys/ToySession';
import { Dino } from '../../../components/shared/Dino';
import { MEMORY_TOY } from '../../../content/playZone/actionToys';
import { MemoryMenu } from './components/MemoryMenu';
import { MemoryRound } from './components/MemoryRound';

/** The menu, or with `{ optionId, pairCount, secondFace }` the cards. */
export function MemoryMatchScreen({ route: { params } }) {
  const { t } = useTranslation();
  return params?.optionId ? (
    <ToySession
      toy={MEMORY_TOY}
      Round={MemoryRound}
      finishTitle={t('actionToys.memory.finish')}
      renderPrize={size => <Dino pose="cheer" size={size} />}
      {...params}
    />
  ) : (
    <MemoryMenu />
  );
}
