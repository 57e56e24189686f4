import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../../components/parent/Caption';
import { useIsTextCramped } from '../../../../components/parent/useIsTextCramped';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { PALETTE, RADII } from '../../../../config/theme';

/** A titled bar filled to `percentage`, with `children` as the figure at its end. */
export function ProgressRow({
  illustration,
  title,
  caption,
  percentage,
  color,
  testID,
  children,
}) {
  const isTextCramped = useIsTextCramped();
  return (
    <View accessible testID={testID} style={styles.row}>
      {!isTextCramped && <Illustration id={illustration} size={40} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText isBold size={16}>
            {title}
          </AppText>
          <Caption size={13}>{caption}</Caption>
        </View>
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              { width: `${percentage}%`, backgroundColor: color },
            ]}
          />
        </View>
      </View>
      <View style={styles.figure}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  body: { flex: 1, gap: 4 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.peach200,
  },
  fill: { height: '100%', borderRadius: RADII.pill },
  figure: { minWidth: 48, alignItems: 'flex-end' },
});
