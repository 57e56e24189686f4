import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Crayon } from '../../../../components/art/Crayon';
import { DrawingPicture } from '../../../../components/art/DrawingPicture';
import { Easel } from '../../../../components/art/Easel';
import { FinishedPicture } from '../../../../components/art/FinishedPicture';
import { Palette } from '../../../../components/art/Palette';
import { useEaselLayout } from '../../../../components/art/useEaselLayout';
import { Illustration } from '../../../../components/shared/Illustration';
import { PAPER_COLOR_ID } from '../../../../config/crayonColors';
import { DRAWING_TOY } from '../../../../content/playZone/artToys';
import {
  BRUSHES,
  DRAWING_CRAYONS,
  ERASER,
  STAMPS,
  STAMP_TOOL,
} from '../../../../content/playZone/crayons';
import { EFFECTS } from '../../../../content/sounds';
import {
  MAXIMUM_MARK_COUNT,
  NEARLY_FULL_MARK_COUNT,
  PAPER_HEIGHT,
  PAPER_WIDTH,
} from '../../../../domain/drawing';
import { useAudio, useSpeechOnFocus } from '../../../../hooks/useAudio';
import { useMarks } from '../useMarks';
import { DrawingPaper } from './DrawingPaper';
import { PaperNotice } from './PaperNotice';
import { ToolRow } from './ToolRow';

const { speech, backdrop } = DRAWING_TOY;

/** Returns the fields, other than `points`, of the marks that the tools make. */
function getMarkStyle({ tool, crayon, stamp }) {
  if (tool === STAMP_TOOL) {
    return { stampId: stamp.id };
  }
  const colorId = tool === ERASER ? PAPER_COLOR_ID : crayon.id;
  return { colorId, width: tool.width };
}

export function DrawingEditor({ drawingId, storedMarks }) {
  const { t } = useTranslation();
  const { playEffect, speakClips } = useAudio();
  const layout = useEaselLayout(PAPER_WIDTH / PAPER_HEIGHT, 1);
  const { marks, addMark, undoMark } = useMarks(drawingId, storedMarks);
  const [tool, setTool] = useState(BRUSHES[1]);
  const [crayon, setCrayon] = useState(DRAWING_CRAYONS[0]);
  const [stamp, setStamp] = useState(STAMPS[0]);
  const [isFinished, setIsFinished] = useState(false);
  const isFull = marks.length >= MAXIMUM_MARK_COUNT;
  const isNearlyFull = marks.length >= NEARLY_FULL_MARK_COUNT;
  const isStamping = tool === STAMP_TOOL;
  useSpeechOnFocus(speech.start);

  useEffect(() => {
    if (isNearlyFull) {
      speakClips(isFull ? speech.paperFull : speech.paperNearlyFull);
    }
  }, [isNearlyFull, isFull, speakClips]);

  const selectCrayon = useCallback(nextCrayon => {
    setCrayon(nextCrayon);
    setTool(current => (current === ERASER ? BRUSHES[1] : current));
  }, []);

  if (isFinished) {
    return (
      <FinishedPicture
        backdrop={backdrop}
        title={t('artToys.lovelyPicture')}
        clip={speech.finish}
        renderPicture={width => <DrawingPicture marks={marks} width={width} />}
        onResume={() => setIsFinished(false)}
      />
    );
  }

  const handleMark = mark => {
    if (mark.stampId) {
      playEffect(EFFECTS.pop);
    }
    addMark(mark);
  };

  const palette = isStamping
    ? {
        tools: STAMPS,
        selectedTool: stamp,
        ToolPicture: Illustration,
        onSelect: setStamp,
      }
    : {
        tools: DRAWING_CRAYONS,
        selectedTool: crayon,
        ToolPicture: Crayon,
        onSelect: selectCrayon,
      };

  return (
    <Easel
      testID="drawing"
      backdrop={backdrop}
      tool={tool === ERASER ? ERASER : palette.selectedTool}
      canUndo={marks.length > 0}
      canFinish={marks.length > 0}
      onUndo={undoMark}
      onFinish={() => setIsFinished(true)}
      controls={
        <>
          <ToolRow
            selectedTool={tool}
            colorId={crayon.id}
            cellSize={layout.cellSize}
            onSelect={setTool}
          />
          <Palette
            {...palette}
            rowCount={layout.paletteRowCount}
            cellSize={layout.cellSize}
          />
        </>
      }
    >
      <DrawingPaper
        marks={marks}
        width={layout.paperWidth}
        markStyle={getMarkStyle({ tool, crayon, stamp })}
        isDisabled={isFull}
        onMark={handleMark}
      />
      {isNearlyFull && (
        <PaperNotice noticeKey={isFull ? 'paperFull' : 'paperNearlyFull'} />
      )}
    </Easel>
  );
}
