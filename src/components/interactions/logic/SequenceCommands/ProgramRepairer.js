import { Fragment } from 'react';
import {
  findNearestSolution,
  turnCommand,
} from '../../../../domain/robotProgram';
import { useAudio } from '../../../../hooks/useAudio';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ChoiceCard } from '../../../stage/ChoiceCard';
import { GuideHand } from '../../../stage/GuideHand';
import { NumberTag } from '../../../stage/NumberTag';

const COMMAND_AREA = { x: 10, y: 238, width: 230, height: 142 };
export const REPAIRER_RUN_CENTER = { x: 283, y: 309 };

/** The numbered commands of `program`; a tap turns one clockwise. `activeIndex` is the one being run. */
export function ProgramRepairer({
  question,
  feedback,
  program,
  activeIndex,
  isRunning,
  onChange,
}) {
  const { choices, scene, answer } = question;
  const { speakClips } = useAudio();
  const frames = layOutGrid({
    area: COMMAND_AREA,
    count: program.length,
    columnCount: 3,
    gap: 6,
  });
  const findArrow = direction => choices.find(({ id }) => id === direction);

  const handleTurn = index => {
    const turnedProgram = turnCommand(program, index);
    speakClips(findArrow(turnedProgram[index]).audio);
    onChange(turnedProgram);
  };

  const solution = findNearestSolution(program, answer.value);
  const bugIndex = program.findIndex(
    (direction, index) => direction !== solution[index],
  );
  const isGuiding =
    feedback.isGuideVisible && (program === scene.program || bugIndex === -1);

  return (
    <>
      {program.map((direction, index) => (
        <Fragment key={index}>
          <ChoiceCard
            choice={{ ...findArrow(direction), id: `command-${index}` }}
            frame={frames[index]}
            isHighlighted={index === activeIndex}
            onPress={() => handleTurn(index)}
          />
          <NumberTag
            value={index + 1}
            size={22}
            center={{ x: frames[index].x + 6, y: frames[index].y + 8 }}
          />
        </Fragment>
      ))}
      {!isRunning && (isGuiding || feedback.isHintVisible) && (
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
