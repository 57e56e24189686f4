import { useReducer } from 'react';
import { JIGSAW_PICTURES } from '../../../content/playZone/jigsawPictures';
import { JigsawTable } from './components/JigsawTable';

/** The jigsaw of the picture `pictureId`, which leads on to the next picture. */
export function JigsawScreen({ navigation, route }) {
  const [playCount, countPlay] = useReducer(count => count + 1, 0);
  const index = JIGSAW_PICTURES.findIndex(
    ({ id }) => id === route.params.pictureId,
  );
  const nextPicture = JIGSAW_PICTURES[(index + 1) % JIGSAW_PICTURES.length];
  return (
    <JigsawTable
      key={`${index}-${playCount}`}
      picture={JIGSAW_PICTURES[index]}
      onReplay={countPlay}
      onNext={() => navigation.setParams({ pictureId: nextPicture.id })}
    />
  );
}
