import reject from 'lodash/reject';
import without from 'lodash/without';
import { useState } from 'react';
import { useWrittenGlyphs } from '../hooks/useWrittenGlyphs';
import { GlyphLesson } from './GlyphLesson';
import { GlyphPicker } from './GlyphPicker';
import { SetComplete } from './SetComplete';

/** Takes the child through the unwritten `glyphs`, or through all of them if none is left. */
export function GlyphSequence({ system, glyphs }) {
  const { isWritten, recordWritten } = useWrittenGlyphs();
  const [remainingGlyphs, setRemainingGlyphs] = useState(() =>
    glyphs.every(isWritten) ? glyphs : reject(glyphs, isWritten),
  );
  const [glyph, setGlyph] = useState(remainingGlyphs[0]);
  const [isChoosing, setIsChoosing] = useState(false);

  const completeGlyph = () => {
    recordWritten(glyph);
    setRemainingGlyphs(without(remainingGlyphs, glyph));
  };

  const showNextGlyph = () => {
    const isLater = other => glyphs.indexOf(other) > glyphs.indexOf(glyph);
    setGlyph(remainingGlyphs.find(isLater) ?? remainingGlyphs[0]);
  };

  const selectGlyph = selectedGlyph => {
    setGlyph(selectedGlyph);
    setIsChoosing(false);
  };

  const replaySet = () => {
    setRemainingGlyphs(glyphs);
    setGlyph(glyphs[0]);
  };

  if (!glyph) {
    return <SetComplete system={system} glyphs={glyphs} onReplay={replaySet} />;
  }
  return (
    <>
      <GlyphLesson
        key={glyph.char}
        system={system}
        glyph={glyph}
        onComplete={completeGlyph}
        onChoose={() => setIsChoosing(true)}
        onNext={showNextGlyph}
      />
      {isChoosing && (
        <GlyphPicker
          system={system}
          glyphs={glyphs}
          currentGlyph={glyph}
          isWritten={isWritten}
          onSelect={selectGlyph}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
