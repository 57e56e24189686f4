import uniq from 'lodash/uniq';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ToyBanner } from '../../../../components/actionToys/ToyBanner';
import { useIsRunning } from '../../../../components/actionToys/useIsRunning';
import { useTimeout } from '../../../../components/actionToys/useTimeout';
import { useWordQueue } from '../../../../components/actionToys/useWordQueue';
import { ChildScreenLayout } from '../../../../components/shared/ChildScreenLayout';
import { GuideHand } from '../../../../components/stage/GuideHand';
import {
  RACE_FRUIT,
  RACING_TOY,
} from '../../../../content/playZone/actionToys';
import { EFFECTS, NOTES } from '../../../../content/sounds';
import {
  ROW_SPACING,
  SPEED_BY_CLASS,
  VIEW_DISTANCE,
  createFruitRows,
  getRowDistance,
} from '../../../../domain/harbourRace';
import { useAudio } from '../../../../hooks/useAudio';
import { useLayout } from '../../../../hooks/useLayout';
import { useServices } from '../../../../hooks/useServices';
import { selectActiveProfile } from '../../../../state/selectors/profileSelectors';
import { getRoadLayout, projectRoadPoint } from '../roadProjection';
import { useDriving } from '../useDriving';
import { FruitBasket } from './FruitBasket';
import { HarbourRoad } from './HarbourRoad';
import { RoadSprite } from './RoadSprite';
import { SteeringArea } from './SteeringArea';
import { Vehicle } from './Vehicle';

const FINISH_DELAY_MS = 900;
const FRUIT_WIDTH = 0.88;
const VISIBLE_ROW_COUNT = Math.ceil(VIEW_DISTANCE / ROW_SPACING);

export function RaceRound({ option, onFinish }) {
  const { t } = useTranslation();
  const { random } = useServices();
  const { playEffect } = useAudio();
  const { width, height } = useLayout();
  const { classLevel } = useSelector(selectActiveProfile);
  const isRunning = useIsRunning();
  const road = useMemo(() => getRoadLayout(width, height), [width, height]);
  const { word, enqueueWord } = useWordQueue('chineseAudio');
  const [rows] = useState(() => createFruitRows(RACE_FRUIT, random));
  const [collectedRows, setCollectedRows] = useState([]);
  const [passedRowCount, setPassedRowCount] = useState(0);

  const handleRowPass = (rowIndex, lane) => {
    const row = rows[rowIndex];
    setPassedRowCount(rowIndex + 1);
    if (row.lanes.includes(lane)) {
      playEffect(NOTES[collectedRows.length % NOTES.length]);
      enqueueWord(row.word);
      setCollectedRows(current => [...current, row]);
    }
  };

  const driving = useDriving({
    speed: SPEED_BY_CLASS[classLevel],
    isRunning,
    onRowPass: handleRowPass,
  });
  const { distance, lane, hasStarted, hasFinished } = driving;

  // The horn sounds at the start and again at the finish.
  useEffect(() => {
    if (hasStarted) {
      playEffect(EFFECTS.horn);
    }
  }, [hasStarted, hasFinished, playEffect]);
  useTimeout(isRunning && hasFinished, FINISH_DELAY_MS, () =>
    onFinish(uniq(collectedRows.map(row => row.word))),
  );

  const renderFruit = (row, rowIndex) =>
    collectedRows.includes(row)
      ? []
      : row.lanes.map(offset => (
          <RoadSprite
            key={`${rowIndex}:${offset}`}
            testID={`fruit-${rowIndex}`}
            id={row.word.illustration}
            road={road}
            distance={distance}
            position={getRowDistance(rowIndex)}
            offset={offset}
            width={FRUIT_WIDTH}
          />
        ));

  const drawnRows = rows.slice(0, passedRowCount + VISIBLE_ROW_COUNT);
  const scene = (
    <View style={styles.scene}>
      <HarbourRoad road={road} distance={distance} />
      {drawnRows.flatMap(renderFruit).reverse()}
      <Vehicle
        illustration={option.rearIllustration}
        road={road}
        distance={distance}
        lane={lane}
        lastRow={collectedRows.at(-1)}
        fruitCount={collectedRows.length}
      />
      {isRunning && !hasStarted && (
        <GuideHand
          points={[0, rows[0].lanes[0]].map(offset =>
            projectRoadPoint(road, offset, 0),
          )}
        />
      )}
    </View>
  );

  return (
    <ChildScreenLayout
      testID="race-round"
      background={scene}
      headerCenter={
        <ToyBanner
          instruction={t('actionToys.racing.instruction')}
          introductionClips={[option.audio, RACING_TOY.speech.start]}
          word={word}
          progress={passedRowCount / rows.length}
        />
      }
    >
      <SteeringArea road={road} driving={driving} />
      {collectedRows.length > 0 && <FruitBasket rows={collectedRows} />}
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
