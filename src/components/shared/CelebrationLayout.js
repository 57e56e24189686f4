import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { EFFECTS } from '../../content/sounds';
import { useAudio, useSpeechOnFocus } from '../../hooks/useAudio';
import { ChildScreenLayout } from './ChildScreenLayout';
import { Confetti } from './Confetti';

/** The end screen of a toy: `children` in front of confetti, with a fanfare and the spoken `clip`. */
export function CelebrationLayout({ clip, children, ...layoutProps }) {
  const { playEffect } = useAudio();
  useSpeechOnFocus(clip);
  useEffect(() => {
    playEffect(EFFECTS.fanfare);
  }, [playEffect]);

  return (
    <ChildScreenLayout {...layoutProps}>
      <View style={styles.content}>
        <Confetti />
        {children}
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
});
