import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useAudio } from '../../../../hooks/useAudio';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import {
  createCenteredFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../../utils/frames';
import { useFadeStyle } from '../../../stage/motion';
import { StageImage } from '../../../stage/StageImage';
import { StageZone } from '../../../stage/StageZone';
import { PriceTag } from '../coins/PriceTag';
import { FlyingImage } from '../FlyingImage';

const PRODUCT_AREA = { x: 112, y: 72, width: 194, height: 108 };
const BAG_FRAME = { x: 146, y: 78, width: 120, height: 120 };
const TAG_WIDTH = 66;

function getPictureFrame(frame) {
  const size = Math.min(frame.width, 92);
  const bottom = frame.y + frame.height;
  return createCenteredFrame(
    { x: getFrameCenter(frame).x, y: bottom - size / 2 },
    size,
  );
}

/** The goods on the counter, which say their price when tapped and hop into a bag once sold. */
export function ShopProducts({ products, isSold }) {
  const { speakClips } = useAudio();
  const { getText } = useLocalizedText();
  const bagStyle = useFadeStyle(isSold ? 1 : 0, 200);
  const frames = layOutGrid({
    area: PRODUCT_AREA,
    count: products.length,
    gap: 1,
  });
  const getBaggedFrame = index =>
    createCenteredFrame(
      {
        x:
          getFrameCenter(BAG_FRAME).x +
          (index - (products.length - 1) / 2) * 30,
        y: BAG_FRAME.y + 26,
      },
      72,
    );
  return (
    <>
      {products.map((product, index) => {
        const frame = frames[index];
        const pictureFrame = getPictureFrame(frame);
        return (
          <Fragment key={index}>
            <FlyingImage
              id={product.illustration}
              origin={getFrameCenter(pictureFrame)}
              frame={isSold ? getBaggedFrame(index) : pictureFrame}
              duration={600}
            />
            {!isSold && (
              <PriceTag
                product={product}
                center={{ x: getFrameCenter(frame).x, y: pictureFrame.y - 16 }}
                width={Math.min(frame.width - 2, TAG_WIDTH)}
              />
            )}
            <StageZone
              frame={frame}
              label={getText(product.label)}
              onPress={() => speakClips(product.clips)}
            />
          </Fragment>
        );
      })}
      <StageImage
        id="shopping_bag"
        frame={BAG_FRAME}
        style={[styles.bag, bagStyle]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bag: { zIndex: 4 },
});
