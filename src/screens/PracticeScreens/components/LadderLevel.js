import { StyleSheet, View } from 'react-native';
import { SPEECH } from '../../../content/sounds';
import { useAudio } from '../../../hooks/useAudio';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { getLevelState } from '../levelStates';
import { LevelCard } from './LevelCard';
import { Rung } from './Rung';

/** A rung, which says the level's name, and its card. An unreached level only says what to do first. */
export function LadderLevel({ status, progress, scale }) {
  const { speakClips } = useAudio();
  const openContent = useOpenContent();
  const { item, stars } = status;
  const state = getLevelState(status, progress);
  const dinoPose = progress.isComplete ? 'cheer' : 'idle';
  return (
    <View style={styles.row}>
      <Rung
        level={item.ladderLevel}
        isReached={state !== 'unreached'}
        dinoPose={item.ladderLevel === progress.unlockedLevel ? dinoPose : null}
        scale={scale}
        onPress={() => speakClips(item.titleAudio)}
      />
      <LevelCard
        item={item}
        state={state}
        stars={stars}
        passedCount={progress.passedCount}
        scale={scale}
        onPress={() =>
          state === 'unreached'
            ? speakClips([item.titleAudio, SPEECH.playEarlierFirst])
            : openContent(item)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
