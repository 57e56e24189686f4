import difference from 'lodash/difference';
import { listCells, listNeighbors } from '../../../utils/gridCells';
import { pickItem, sampleItems, shuffleItems } from '../../../utils/random';

/** Returns a random walk of up to `length` steps from `start` that avoids itself and `usedCells`. */
function createWalk({ grid, start, length, usedCells, random }) {
  const walk = [start];
  while (walk.length <= length) {
    const freeCells = difference(
      listNeighbors(grid, walk.at(-1)),
      usedCells,
      walk,
    );
    if (freeCells.length === 0) {
      break;
    }
    walk.push(pickItem(freeCells, random));
  }
  return walk;
}

const listRoads = walk =>
  walk.slice(1).map((cell, index) => [walk[index], cell]);

/** Returns a new road between two adjacent `cells`, which closes a loop. */
function pickLoopRoad({ grid, cells, roads, random }) {
  const candidates = cells.flatMap(cell =>
    listNeighbors(grid, cell)
      .filter(other => cells.includes(other))
      .filter(
        other =>
          !roads.some(road => road.includes(cell) && road.includes(other)),
      )
      .map(other => [cell, other]),
  );
  return sampleItems(candidates, 1, random);
}

/**
 * Makes one attempt at a main road of `length` steps from the left edge, with
 * `forkCount` side roads of up to `branchLength` steps. Returns `{ start, home,
 * roads, deadEnds }`, or null if the roads did not fit in `grid`.
 */
export function tryCreateRoads({
  grid,
  length,
  forkCount,
  branchLength,
  hasLoop,
  random,
}) {
  const start = pickItem(
    listCells(grid).filter(cell => cell % grid.columnCount === 0),
    random,
  );
  const mainWalk = createWalk({ grid, start, length, usedCells: [], random });
  const home = mainWalk.at(-1);
  const isHomeFar = home % grid.columnCount >= grid.columnCount / 2;
  if (mainWalk.length <= length || !isHomeFar) {
    return null;
  }
  const branches = [];
  for (const fork of shuffleItems(mainWalk.slice(1, -1), random)) {
    const usedCells = [...mainWalk, ...branches.flat()];
    const walk = createWalk({
      grid,
      start: fork,
      length: branchLength,
      usedCells,
      random,
    });
    if (walk.length > 1 && branches.length < forkCount) {
      branches.push(walk);
    }
  }
  if (branches.length < forkCount) {
    return null;
  }
  const roads = [mainWalk, ...branches].flatMap(listRoads);
  const deadEnds = branches.map(walk => walk.at(-1));
  const throughCells = difference(roads.flat(), [start, home, ...deadEnds]);
  const loopRoads = hasLoop
    ? pickLoopRoad({ grid, cells: throughCells, roads, random })
    : [];
  return { start, home, deadEnds, roads: [...roads, ...loopRoads] };
}
