import { FONTS } from '../../../../config/fonts';
import { getCoinIllustration } from '../../../../content/courses/timeAndMoney/money';
import { createCenteredFrame } from '../../../../utils/frames';
import { AppText } from '../../../shared/AppText';
import { Illustration } from '../../../shared/Illustration';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

const TAG_ASPECT_RATIO = 0.52;

/** The price of `product` on a tag, as a numeral or, for Nursery, as a coin. */
export function PriceTag({ product, center, width }) {
  const { scale } = useStage();
  const height = width * TAG_ASPECT_RATIO;
  const frame = createCenteredFrame(center, width, height);
  return (
    <>
      <StageImage id="price_tag" frame={frame} />
      <StageView
        frame={{ ...frame, x: frame.x + width * 0.2, width: width * 0.78 }}
      >
        {product.isPricedInCoins ? (
          <Illustration
            id={getCoinIllustration(product.price)}
            size={height * 0.86 * scale}
          />
        ) : (
          <AppText fontFamily={FONTS.latinBold} size={height * 0.7 * scale}>
            {`$${product.price}`}
          </AppText>
        )}
      </StageView>
    </>
  );
}
