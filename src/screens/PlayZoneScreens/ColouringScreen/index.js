import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ColouringPage } from '../../../components/art/ColouringPage';
import { Crayon } from '../../../components/art/Crayon';
import { Easel } from '../../../components/art/Easel';
import { FinishedPicture } from '../../../components/art/FinishedPicture';
import { Palette } from '../../../components/art/Palette';
import { useEaselLayout } from '../../../components/art/useEaselLayout';
import { COLOURING_TOY } from '../../../content/playZone/artToys';
import { COLOURING_PAGES } from '../../../content/playZone/colouringPages';
import { COLOURING_CRAYONS } from '../../../content/playZone/crayons';
import { NOTES } from '../../../content/sounds';
import { getBlankRegionIds } from '../../../domain/colouring';
import { useAudio, useSpeechOnFocus } from '../../../hooks/useAudio';
import { ColouringPaper } from './ColouringPaper';
import { useFills } from './useFills';

const { speech, backdrop } = COLOURING_TOY;

/** Colours the page `pageId`. Filling its last blank region shows the finished picture. */
export function ColouringScreen({ route }) {
  const page = COLOURING_PAGES.find(({ id }) => id === route.params.pageId);
  const { t } = useTranslation();
  const { playEffect } = useAudio();
  const layout = useEaselLayout(1, 0);
  const { fills, fillRegion, undoFill, canUndo } = useFills(page.id);
  const [crayon, setCrayon] = useState(COLOURING_CRAYONS[0]);
  const [isFinished, setIsFinished] = useState(false);
  useSpeechOnFocus([page.titleAudio, speech.start]);

  if (isFinished) {
    return (
      <FinishedPicture
        backdrop={backdrop}
        title={t('artToys.lovelyPicture')}
        clip={speech.finish}
        renderPicture={size => (
          <ColouringPage page={page} fills={fills} size={size} />
        )}
        onResume={() => setIsFinished(false)}
      />
    );
  }

  const colourRegion = regionId => {
    const blankIds = getBlankRegionIds(page, fills);
    playEffect(NOTES[COLOURING_CRAYONS.indexOf(crayon) % NOTES.length]);
    fillRegion(regionId, crayon.id);
    setIsFinished(blankIds.length === 1 && blankIds[0] === regionId);
  };

  return (
    <Easel
      testID="colouring"
      backdrop={backdrop}
      tool={crayon}
      canUndo={canUndo}
      canFinish={Object.keys(fills).length > 0}
      onUndo={undoFill}
      onFinish={() => setIsFinished(true)}
      controls={
        <Palette
          tools={COLOURING_CRAYONS}
          selectedTool={crayon}
          rowCount={layout.paletteRowCount}
          cellSize={layout.cellSize}
          ToolPicture={Crayon}
          onSelect={setCrayon}
        />
      }
    >
      <ColouringPaper
        page={page}
        fills={fills}
        size={layout.paperWidth}
        colorId={crayon.id}
        onPressRegion={colourRegion}
      />
    </Easel>
  );
}
