import { createCantoneseClip } from '../clips';

/** Returns a play-zone game with its one free, unscored item. Further fields are kept. */
export function defineToy({ titleReadings, order, ...toy }) {
  const { id, title, routeName } = toy;
  const item = { id, gameId: id, title, routeName, order };
  return {
    ...toy,
    titleAudio: createCantoneseClip(title.zhHant, titleReadings),
    illustration: `tile_${id.replace('-', '_')}`,
    items: [
      {
        ...item,
        chapter: 2,
        kind: 'play',
        level: 'all',
        subject: 'play',
        tier: 'free',
      },
    ],
  };
}
