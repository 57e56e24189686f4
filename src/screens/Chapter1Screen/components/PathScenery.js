import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/shared/Illustration';

const SCENERY = [
  { id: 'scenery_blossom_tree', ratio: 0.68 },
  { id: 'scenery_flowers', ratio: 0.45 },
  { id: 'scenery_pond', ratio: 0.75 },
  { id: 'scenery_tree', ratio: 0.68 },
  { id: 'scenery_mushrooms', ratio: 0.42 },
  { id: 'scenery_bush', ratio: 0.58 },
  { id: 'scenery_rocks', ratio: 0.45 },
];

/** Decorates the lawn across from the `index`th stop. */
export const PathScenery = memo(({ stop, index, tileWidth }) => {
  const { id, ratio } = SCENERY[index % SCENERY.length];
  const size = tileWidth * ratio;
  const outwardShift = tileWidth * (stop.isLeft ? 0.22 : -0.22);
  const position = {
    left: stop.oppositeX + (tileWidth - size) / 2 + outwardShift,
    top: stop.center.y - size / 2 - tileWidth * 0.04,
  };
  return (
    <Illustration id={id} size={size} style={[styles.scenery, position]} />
  );
});

const styles = StyleSheet.create({
  scenery: { position: 'absolute' },
});
