import { useState } from 'react';
import { EFFECTS, NOTES } from '../../../../content/sounds';
import {
  findNearestSolution,
  getValidPrefix,
  runProgram,
} from '../../../../domain/robotProgram';
import { useAudio } from '../../../../hooks/useAudio';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { useStepSequence } from '../useStepSequence';
import { DeliveryBoard } from './DeliveryBoard';
import { BUILDER_RUN_CENTER, ProgramBuilder } from './ProgramBuilder';
import { ProgramRepairer, REPAIRER_RUN_CENTER } from './ProgramRepairer';

const STEP_INTERVAL_MS = 450;

/** Build or repair a program of arrows, then run it. The response is the program, sent when the robot stops. */
export function SequenceCommands({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { board } = scene;
  const { playEffect, speakClips } = useAudio();
  const [program, setProgram] = useState(scene.program);
  const [isRunning, setIsRunning] = useState(false);
  const isRepair = scene.program.length > 0;
  const cells = runProgram(board, program);
  const hasCollision = cells.length < program.length;
  // After its moves, a run has one step for the collision, if any, and one to answer.
  const answerStepIndex = cells.length + (hasCollision ? 1 : 0);

  const solution = findNearestSolution(program, answer.value);
  const findArrow = direction => choices.find(({ id }) => id === direction);

  const setCommand = (index, direction) => {
    if (!isRunning) {
      speakClips(findArrow(direction).audio);
      setProgram([
        ...program.slice(0, index),
        direction,
        ...program.slice(index + 1),
      ]);
    }
  };

  const finishRun = () => {
    onAnswer(program);
    setIsRunning(false);
    if (!isRepair) {
      setProgram(getValidPrefix(program, answer.value));
    }
  };

  const stepIndex = useStepSequence({
    isRunning,
    stepCount: answerStepIndex + 1,
    intervalMs: STEP_INTERVAL_MS,
    onStep: index =>
      index === answerStepIndex
        ? finishRun()
        : playEffect(index < cells.length ? NOTES[index] : EFFECTS.drum),
  });

  const passedCells = feedback.isCorrect
    ? cells
    : cells.slice(0, stepIndex + 1);
  const isHinting = feedback.isHintVisible && !isRunning;
  const editorProps = {
    arrows: program.map(findArrow),
    solution,
    activeIndex: stepIndex,
    isGuideVisible: feedback.isGuideVisible && !isRunning,
    isHintVisible: isHinting,
    onSetCommand: setCommand,
  };

  return (
    <>
      <DeliveryBoard
        scene={scene}
        robotCell={passedCells.at(-1) ?? board.start}
        markedCells={isHinting ? runProgram(board, solution) : passedCells}
        isBlocked={hasCollision && stepIndex === cells.length}
        isDelivered={feedback.isCorrect}
      />
      {isRepair ? (
        <ProgramRepairer
          {...editorProps}
          isUnchanged={program === scene.program}
        />
      ) : (
        <ProgramBuilder
          {...editorProps}
          choices={choices}
          onUndo={() => !isRunning && setProgram(program.slice(0, -1))}
        />
      )}
      <ConfirmButton
        center={isRepair ? REPAIRER_RUN_CENTER : BUILDER_RUN_CENTER}
        size={64}
        icon="icon_play"
        feedback={feedback}
        isDisabled={isRunning || program.length < scene.length}
        onPress={() => setIsRunning(true)}
      />
    </>
  );
}
