import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import { RaisedButton } from '../../../components/shared/RaisedButton';
import { RADII, TONES } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';

/** A wide card that starts something: `illustration`, then `title` over `captions`, then a play mark. */
export function PictureRowButton({
  illustration,
  title,
  captions,
  ...buttonProps
}) {
  const { uiScale, width } = useLayout();
  const isNarrow = width < 360;
  const scale = isNarrow ? 0.84 : uiScale;
  const shownCaptions = captions.filter(Boolean);
  return (
    <RaisedButton
      label={[title, ...shownCaptions].join(', ')}
      faceStyle={[styles.face, { padding: 10 * scale }]}
      {...buttonProps}
    >
      <Illustration id={illustration} size={isNarrow ? 60 : 92 * scale} />
      <View style={styles.texts}>
        <AppText isBold size={22 * scale}>
          {title}
        </AppText>
        {shownCaptions.map(caption => (
          <AppText key={caption} size={Math.max(14, 15 * scale)}>
            {caption}
          </AppText>
        ))}
      </View>
      <View style={[styles.playMark, { padding: 9 * scale }]}>
        <Illustration id="icon_play" size={30 * scale} />
      </View>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', gap: 8 },
  texts: { flex: 1, gap: 2 },
  playMark: { borderRadius: RADII.pill, backgroundColor: TONES.action.face },
});
