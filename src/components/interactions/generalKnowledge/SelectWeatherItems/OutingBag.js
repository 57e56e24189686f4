import { createCenteredFrame } from '../../../../utils/frames';
import { StageImage } from '../../../stage/StageImage';

const BAG_FRAME = { x: 4, y: 186, width: 112, height: 112 };
const ITEM_SIZE = 58;
const ITEM_SPACING = 26;

/** The bag beside Dino, with the `items` that he cannot wear sticking out. */
export function OutingBag({ items }) {
  return (
    <>
      {items.map(({ id, illustration }, index) => (
        <StageImage
          key={id}
          id={illustration}
          frame={createCenteredFrame(
            {
              x: 60 + (index - (items.length - 1) / 2) * ITEM_SPACING,
              y: 224 - (index % 2) * 12,
            },
            ITEM_SIZE,
          )}
        />
      ))}
      <StageImage id="outing_bag" frame={BAG_FRAME} />
    </>
  );
}
