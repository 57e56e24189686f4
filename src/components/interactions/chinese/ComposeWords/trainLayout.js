export const TRACK_FRAME = { x: -140, y: 268, width: 600, height: 22 };

const RAIL_Y = 272;
const STAGE_CENTER_X = 160;
const WAGON_ASPECT_RATIO = 200 / 160;

/** Returns the frames of the engine and of `wagonCount` wagons behind it, centred on the track. */
export function layOutTrain(wagonCount) {
  const isLong = wagonCount > 2;
  const engineSize = isLong ? 92 : 124;
  const width = isLong ? 75 : 92;
  const height = width * WAGON_ASPECT_RATIO;
  const left = STAGE_CENTER_X - (engineSize + wagonCount * width) / 2;
  return {
    engineFrame: {
      x: left,
      y: RAIL_Y - engineSize,
      width: engineSize,
      height: engineSize,
    },
    wagonFrames: Array.from({ length: wagonCount }, (_, index) => ({
      x: left + engineSize + index * width,
      y: RAIL_Y - height,
      width,
      height,
    })),
  };
}

/** Returns the side panel of the train_wagon drawing on `frame`, relative to that frame. */
export function getPanelFrame({ width, height }) {
  return {
    x: width * (22 / 160),
    y: height * (36 / 200),
    width: width * (116 / 160),
    height: height * (122 / 200),
  };
}
