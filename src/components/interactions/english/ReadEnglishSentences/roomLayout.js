import { layOutGrid } from '../../../../utils/frames';

export const ROOM_AREA = { x: 0, y: 98, width: 320, height: 200 };
const FURNITURE_WIDTH = 160;
const PIECE_SIZE = 80;
const SHARED_PIECE_SIZE = 66;

/** For each zone, in its furniture's picture: its top, its bottom, and the y on which a piece stands. */
const ZONE_EXTENTS = {
  'on-bed': [6, 100, 90],
  'under-bed': [108, 200, 198],
  'in-box': [70, 200, 163],
  'on-log': [60, 200, 150],
  'on-mat': [90, 200, 186],
  'on-table': [6, 100, 96],
  'under-table': [108, 200, 197],
  'in-tent': [50, 200, 196],
};

/** Returns `furniture` with a `frame` on each item, and a `frame` and `floorY` on each of its zones. */
export function layOutRoom(furniture) {
  const frames = layOutGrid({
    area: ROOM_AREA,
    count: furniture.length,
    gap: 0,
    maximumWidth: FURNITURE_WIDTH,
    maximumHeight: ROOM_AREA.height,
  });
  return furniture.map((item, index) => {
    const frame = frames[index];
    const zones = item.zones.map(zone => {
      const [top, bottom, floorY] = ZONE_EXTENTS[zone.id];
      return {
        ...zone,
        frame: { ...frame, y: frame.y + top, height: bottom - top },
        floorY: frame.y + floorY,
      };
    });
    return { ...item, frame, zones };
  });
}

/** Returns the frame of the piece at `index` of the `count` pieces that stand in `zone`. */
export function getStandingFrame({ frame, floorY }, index, count) {
  const size = count > 1 ? SHARED_PIECE_SIZE : PIECE_SIZE;
  const pitch = Math.min(size - 8, (frame.width - size) / count + 12);
  const centerX = frame.x + frame.width / 2 + (index - (count - 1) / 2) * pitch;
  return { x: centerX - size / 2, y: floorY - size, width: size, height: size };
}
