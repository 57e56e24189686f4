import { useTranslation } from 'react-i18next';
import { OptionMenu } from '../../../components/actionToys/OptionMenu';
import { ToySession } from '../../../components/actionToys/ToySession';
import { Illustration } from '../../../components/shared/Illustration';
import { RACING_TOY } from '../../../content/playZone/actionToys';
import { RaceRound } from './components/RaceRound';

function renderPrize(size, vehicle) {
  return (
    <>
      <Illustration id={vehicle.rearIllustration} size={size} />
      <Illustration id="race_trophy" size={size * 0.8} />
    </>
  );
}

/** The vehicles, or with `{ optionId }` the race. */
export function RacingScreen({ route: { params } }) {
  const { t } = useTranslation();
  return params?.optionId ? (
    <ToySession
      toy={RACING_TOY}
      optionId={params.optionId}
      Round={RaceRound}
      finishTitle={t('actionToys.racing.finish')}
      renderPrize={renderPrize}
    />
  ) : (
    <OptionMenu toy={RACING_TOY} />
  );
}
