import range from 'lodash/range';
import { StyleSheet } from 'react-native';
import { COLORS, PALETTE, RADII } from '../../../../config/theme';
import { getCoinIllustration } from '../../../../content/courses/timeAndMoney/money';
import { layOutGrid } from '../../../../utils/frames';
import { useFadeStyle } from '../../../stage/motion';
import { StageView } from '../../../stage/StageView';
import { FlyingImage } from '../FlyingImage';

const SINGLE_ROW_COUNT = 4;

/**
 * The `coins` paid so far, laid out in `area`. Each flies in from
 * `getOrigin(coin)`. `outlineCount` dashed rings show where coins go.
 */
export function PaidCoins({
  coins,
  area,
  getOrigin,
  outlineCount = 0,
  isCollected,
}) {
  const fadeStyle = useFadeStyle(isCollected ? 0 : 1, 900);
  const count = Math.max(coins.length, outlineCount);
  const frames = layOutGrid({
    area,
    count,
    columnCount: count > SINGLE_ROW_COUNT ? Math.ceil(count / 2) : count,
    gap: 1,
    maximumWidth: Math.min(
      54,
      area.width / Math.min(count, SINGLE_ROW_COUNT) - 1,
    ),
  });
  return (
    <>
      {range(coins.length, outlineCount, 1).map(index => (
        <StageView key={index} frame={frames[index]} style={styles.outline} />
      ))}
      {coins.map((coin, index) => (
        <FlyingImage
          key={index}
          id={getCoinIllustration(coin)}
          origin={getOrigin(coin)}
          frame={frames[index]}
          style={fadeStyle}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderStyle: 'dashed',
    borderColor: PALETTE.blue700,
    backgroundColor: COLORS.surface,
  },
});
