import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, PALETTE, RADII } from '../../../../config/theme';
import { layOutGrid } from '../../../../utils/frames';
import { Badge } from '../../../shared/Badge';
import { CheeringImage } from '../../../stage/CheeringImage';
import { NumberTag } from '../../../stage/NumberTag';
import { useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';

const QUEUE_AREA = { x: 0, y: 2, width: 320, height: 52 };
const TICK_SIZE = 22;

/** The `stops` to visit, in order. The first `visitedCount` are ticked and the next is highlighted. */
export function PassengerQueue({ stops, visitedCount }) {
  const { scale } = useStage();
  const frames = layOutGrid({
    area: QUEUE_AREA,
    count: stops.length,
    maximumWidth: 52,
    gap: 10,
  });
  return stops.map(({ id, illustration, number }, index) => {
    const frame = frames[index];
    const isVisited = index < visitedCount;
    return (
      <Fragment key={id}>
        <StageView
          frame={frame}
          style={[
            styles.card,
            isVisited && styles.visited,
            index === visitedCount && styles.next,
          ]}
        />
        <CheeringImage
          id={illustration}
          frame={{ x: frame.x + 4, y: frame.y + 4, width: 44, height: 44 }}
          isCheering={isVisited}
          hopHeight={4}
        />
        {number > 0 && (
          <NumberTag
            value={number}
            size={20}
            center={{ x: frame.x + 4, y: frame.y + 8 }}
          />
        )}
        {isVisited && (
          <StageView frame={frame}>
            <Badge
              kind="completed"
              size={TICK_SIZE * scale}
              style={styles.tick}
            />
          </StageView>
        )}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.chip, backgroundColor: COLORS.surface },
  visited: { backgroundColor: PALETTE.green200 },
  tick: { top: '60%' },
  next: {
    borderWidth: 3,
    borderColor: COLORS.colorAccentDark,
    backgroundColor: PALETTE.yellow200,
  },
});
