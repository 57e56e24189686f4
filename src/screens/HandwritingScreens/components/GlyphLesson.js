import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ChildScreenLayout } from '../../../components/shared/ChildScreenLayout';
import { Confetti } from '../../../components/shared/Confetti';
import { StrokeStrip } from '../../../components/tracing/StrokeStrip';
import { TracingPad } from '../../../components/tracing/TracingPad';
import { useTracing } from '../../../components/tracing/useTracing';
import { useTracingAudio } from '../../../components/tracing/useTracingAudio';
import { usePadLayout } from '../hooks/usePadLayout';
import { GlyphCard } from './GlyphCard';
import { PadControls } from './PadControls';

/** Teaches one glyph: the demonstration, then both passes. Give it a `key` per glyph. */
export function GlyphLesson({ system, glyph, onComplete, onChoose, onNext }) {
  const layout = usePadLayout();
  const strokeData = system.getStrokeData(glyph.char);
  const { tracing, replayDemonstration, restart, ...padProps } = useTracing(
    strokeData.medians,
  );
  const isComplete = tracing.phase === 'complete';
  const handleComplete = useLatestCallback(onComplete);
  useTracingAudio(tracing, system.describeGlyph(glyph).clips);

  useEffect(() => {
    if (isComplete) {
      handleComplete();
    }
  }, [isComplete, handleComplete]);

  return (
    <ChildScreenLayout
      testID="handwriting-pad"
      backdrop="backdrop_meadow"
      headerCenter={
        <StrokeStrip
          strokeData={strokeData}
          strokeIndex={tracing.strokeIndex}
          cellSize={layout.stripCellSize}
          maximumWidth={layout.stripWidth}
        />
      }
    >
      <View style={[styles.column, { width: layout.contentWidth }]}>
        <GlyphCard
          system={system}
          glyph={glyph}
          isComplete={isComplete}
          layout={layout}
        />
        <TracingPad
          size={layout.padSize}
          Guide={system.Guide}
          strokeData={strokeData}
          tracing={tracing}
          {...padProps}
        />
        <PadControls
          phase={tracing.phase}
          layout={layout}
          onChoose={onChoose}
          onDemonstrate={replayDemonstration}
          onRestart={restart}
          onNext={onNext}
        />
      </View>
      {isComplete && <Confetti />}
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
