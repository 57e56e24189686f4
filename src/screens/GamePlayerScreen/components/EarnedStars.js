import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import starAnimation from '../../../assets/animations/star.json';
import { Illustration } from '../../../components/shared/Illustration';
import { LottieAnimation } from '../../../components/shared/LottieAnimation';
import { EFFECTS } from '../../../content/sounds';
import { useAudio } from '../../../hooks/useAudio';

const STAR_INTERVAL_MS = 250;
const STAR_RATIOS = [0.8, 1, 0.8];

/** Counts up to `stars` + 1, one step per interval, with a chime for each star and then a fanfare. */
export function useStarSequence(stars) {
  const { playEffect } = useAudio();
  const [step, setStep] = useState(0);
  useEffect(() => {
    if (step <= stars) {
      const timeoutId = setTimeout(() => {
        playEffect(step < stars ? EFFECTS.star : EFFECTS.fanfare);
        setStep(step + 1);
      }, STAR_INTERVAL_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [step, stars, playEffect]);
  return { shownCount: Math.min(step, stars), isComplete: step > stars };
}

function StarSlot({ isEarned, size }) {
  const isStill = useReducedMotion();
  if (isEarned && !isStill) {
    return (
      <LottieAnimation
        source={starAnimation}
        style={{ width: size, height: size }}
      />
    );
  }
  return (
    <Illustration
      id={isEarned ? 'icon_star' : 'icon_star_empty'}
      size={size}
      style={!isEarned && styles.emptyStar}
    />
  );
}

/** An arch of three stars, of which `shownCount` have appeared out of the `stars` earned. */
export function EarnedStars({ stars, shownCount, size }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      testID={`earned-stars-${stars}`}
      aria-label={t('common.starCount', { stars })}
      style={[styles.arch, { height: size * 1.2 }]}
    >
      {STAR_RATIOS.map((ratio, index) => (
        <View key={index} style={ratio < 1 && styles.sideStar}>
          <StarSlot isEarned={index < shownCount} size={size * ratio} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  arch: { flexDirection: 'row' },
  sideStar: { alignSelf: 'flex-end' },
  emptyStar: { opacity: 0.35 },
});
