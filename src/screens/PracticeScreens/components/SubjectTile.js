import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/shared/Illustration';
import { PictureTile } from '../../../components/shared/PictureTile';
import { LADDER_LEVEL_COUNT } from '../../../config/constants';
import { ROUTES } from '../../../config/routeNames';
import { COLORS, PALETTE } from '../../../config/theme';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { useLadderProgress } from '../useLadderProgress';

// Lengths are fractions of the tile's width.
const LADDER_WIDTH = 0.17;
const LADDER_HEIGHT = 0.6;
const RAIL_WIDTH = 0.022;
const DINO_SIZE = 0.28;
const PICTURE_SIZE = 0.54;

/** One rung per level, filled up to `level`, with Dino that far up. */
function MiniLadder({ level, isComplete, tileWidth }) {
  const [width, height, dinoSize] = [
    LADDER_WIDTH,
    LADDER_HEIGHT,
    DINO_SIZE,
  ].map(fraction => fraction * tileWidth);
  const railWidth = RAIL_WIDTH * tileWidth;
  const climbedFraction = (level - 1) / (LADDER_LEVEL_COUNT - 1);
  return (
    <View style={[styles.ladderArea, { width: dinoSize, height }]}>
      <View
        style={[
          styles.ladder,
          { width, borderLeftWidth: railWidth, borderRightWidth: railWidth },
        ]}
      >
        {range(LADDER_LEVEL_COUNT, 0).map(rungLevel => (
          <View
            key={rungLevel}
            style={[
              rungLevel <= level ? styles.climbedRung : styles.rung,
              { height: railWidth },
            ]}
          />
        ))}
      </View>
      <Illustration
        id={isComplete ? 'dino_cheer' : 'dino_wave'}
        size={dinoSize}
        style={[styles.dino, { bottom: climbedFraction * (height - dinoSize) }]}
      />
    </View>
  );
}

export function SubjectTile({ subject, colorIndex, width }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getText } = useLocalizedText();
  const { unlockedLevel, isComplete } = useLadderProgress(subject.id);
  return (
    <PictureTile
      testID={`subject-${subject.id}`}
      title={getText(subject.title)}
      caption={
        isComplete
          ? t('practice.complete')
          : t('practice.position', {
              level: unlockedLevel,
              total: LADDER_LEVEL_COUNT,
            })
      }
      badge={isComplete ? 'completed' : undefined}
      width={width}
      colorIndex={colorIndex}
      onPress={() =>
        navigation.navigate(ROUTES.practiceLadder, { subjectId: subject.id })
      }
    >
      <View style={styles.picture}>
        <MiniLadder
          level={unlockedLevel}
          isComplete={isComplete}
          tileWidth={width}
        />
        <Illustration id={subject.illustration} size={PICTURE_SIZE * width} />
      </View>
    </PictureTile>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'center' },
  ladderArea: { alignItems: 'center' },
  ladder: {
    flex: 1,
    justifyContent: 'space-evenly',
    borderColor: PALETTE.brown500,
  },
  rung: { backgroundColor: PALETTE.brown200 },
  climbedRung: { backgroundColor: COLORS.colorAction },
  dino: { position: 'absolute' },
});
