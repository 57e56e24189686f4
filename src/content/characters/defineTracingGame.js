import { createCantoneseClip } from '../clips';

/**
 * Defines an unscored game with one content item per set; the first is free. A
 * set is `{ id, title, glyphs, illustration? }`, and a glyph is a character or a letter.
 */
export function defineTracingGame({ sets, subject, padRouteName, ...game }) {
  const items = sets.map((set, index) => ({
    ...set,
    id: `${game.id}.${set.id}`,
    gameId: game.id,
    chapter: 2,
    kind: 'character',
    level: 'all',
    subject,
    tier: index === 0 ? 'free' : 'premium',
    order: index + 1,
    titleAudio: createCantoneseClip(set.title.zhHant),
    routeName: padRouteName,
  }));
  return {
    ...game,
    subject,
    titleAudio: createCantoneseClip(game.title.zhHant),
    items,
  };
}
