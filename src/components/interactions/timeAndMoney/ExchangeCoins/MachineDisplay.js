import range from 'lodash/range';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../../../config/fonts';
import { COLORS, RADII } from '../../../../config/theme';
import { getCoinIllustration } from '../../../../content/courses/timeAndMoney/money';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import {
  createCenteredFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../../utils/frames';
import { AppText } from '../../../shared/AppText';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { PriceTag } from '../coins/PriceTag';

const SCREEN_AREA = { x: 28, y: 34, width: 194, height: 76 };
const TEN_FRAME_AREA = { x: 150, y: 52, width: 74, height: 40 };
const TEN_FRAME_COUNT = 10;

/** Ten dots, of which the first `spentCount` are hollow. */
function TenFrame({ spentCount }) {
  const frames = layOutGrid({
    area: TEN_FRAME_AREA,
    count: TEN_FRAME_COUNT,
    columnCount: 5,
    gap: 2,
    maximumWidth: 13,
  });
  return range(TEN_FRAME_COUNT).map(index => (
    <StageView
      key={index}
      frame={frames[index]}
      style={[styles.dot, index < spentCount && styles.spentDot]}
    />
  ));
}

/** The coin that was tendered and what it bought. */
function Purchase({ coins, products, spentCount }) {
  const cellCount = 1 + products.length + (spentCount > 0 ? 1 : 0);
  const [coinFrame, ...productFrames] = layOutGrid({
    area: SCREEN_AREA,
    count: cellCount,
    gap: 0,
    maximumWidth: spentCount > 0 ? 60 : 80,
    maximumHeight: SCREEN_AREA.height,
  });
  return (
    <>
      <StageImage id={getCoinIllustration(coins[0])} frame={coinFrame} />
      {products.map((product, index) => {
        const { x } = getFrameCenter(productFrames[index]);
        return (
          <Fragment key={product.wordId}>
            <StageImage
              id={product.illustration}
              frame={createCenteredFrame({ x, y: 58 }, 52)}
            />
            <PriceTag product={product} center={{ x, y: 97 }} width={56} />
          </Fragment>
        );
      })}
      {spentCount > 0 && <TenFrame spentCount={spentCount} />}
    </>
  );
}

/** The machine's screen: a purchase, coins to match, a value, or a question mark. */
export function MachineDisplay({ display }) {
  const { scale } = useStage();
  const { getText } = useLocalizedText();
  const { coins, products, label } = display;
  if (products) {
    return <Purchase {...display} />;
  }
  if (coins) {
    return layOutGrid({
      area: SCREEN_AREA,
      count: coins.length,
      gap: 2,
      maximumWidth: SCREEN_AREA.height,
    }).map((frame, index) => (
      <StageImage
        key={index}
        id={getCoinIllustration(coins[index])}
        frame={frame}
      />
    ));
  }
  return (
    <StageView frame={SCREEN_AREA}>
      <AppText
        fontFamily={FONTS.chineseBold}
        size={52 * scale}
        color={COLORS.colorPrimary}
      >
        {label ? getText(label) : '?'}
      </AppText>
    </StageView>
  );
}

const styles = StyleSheet.create({
  dot: {
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: COLORS.colorPrimary,
    backgroundColor: COLORS.colorPrimary,
  },
  spentDot: {
    borderColor: COLORS.textSecondary,
    backgroundColor: COLORS.transparent,
  },
});
