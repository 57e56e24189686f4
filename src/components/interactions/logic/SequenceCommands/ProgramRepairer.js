import { Fragment } from 'react';
import { turnClockwise } from '../../../../domain/robotProgram';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ChoiceCard } from '../../../stage/ChoiceCard';
import { GuideHand } from '../../../stage/GuideHand';
import { NumberTag } from '../../../stage/NumberTag';

const COMMAND_AREA = { x: 10, y: 238, width: 230, height: 142 };
export const REPAIRER_RUN_CENTER = { x: 283, y: 309 };

/** The program's numbered `arrows`; a tap turns one clockwise. `activeIndex` is the one being run. */
export function ProgramRepairer({
  arrows,
  solution,
  activeIndex,
  isUnchanged,
  isGuideVisible,
  isHintVisible,
  onSetCommand,
}) {
  const frames = layOutGrid({
    area: COMMAND_AREA,
    count: arrows.length,
    columnCount: 3,
    gap: 6,
  });
  const bugIndex = arrows.findIndex(({ id }, index) => id !== solution[index]);
  const isGuiding = isGuideVisible && (isUnchanged || bugIndex === -1);

  return (
    <>
      {arrows.map((arrow, index) => (
        <Fragment key={index}>
          <ChoiceCard
            choice={{ ...arrow, id: `command-${index}` }}
            frame={frames[index]}
            isHighlighted={index === activeIndex}
            onPress={() => onSetCommand(index, turnClockwise(arrow.id))}
          />
          <NumberTag
            value={index + 1}
            size={22}
            center={{ x: frames[index].x + 6, y: frames[index].y + 8 }}
          />
        </Fragment>
      ))}
      {(isGuiding || isHintVisible) && (
        <GuideHand
          points={[
            bugIndex === -1
              ? REPAIRER_RUN_CENTER
              : getFrameCenter(frames[bugIndex]),
          ]}
        />
      )}
    </>
  );
}
