import { useState, useSyncExternalStore } from 'react';
import { getClipKey } from '../../../../content/clips';
import { useServices } from '../../../../hooks/useServices';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';
import { StageView } from '../../../stage/StageView';
import { useHopStyle } from '../../../stage/useHopStyle';
import { OrderCard } from './OrderCard';
import { TRAY_AREA } from './orderLayout';

const FRAME = createCenteredFrame(getFrameCenter(TRAY_AREA), 158);

/** Returns the index of the choice whose clip is playing, or else of the one that played last. */
function useSpokenIndex(choices) {
  const { audio } = useServices();
  const spokenKey = useSyncExternalStore(
    audio.subscribe,
    () => audio.getChannels().speech?.key,
  );
  const [index, setIndex] = useState(0);
  const spokenIndex = choices.findIndex(
    choice => getClipKey(choice.audio) === spokenKey,
  );
  if (spokenIndex !== -1 && spokenIndex !== index) {
    setIndex(spokenIndex);
  }
  return index;
}

/** Shows each of the ordered `choices` large while the player speaks it. */
export function StoryPlayback({ choices }) {
  const index = useSpokenIndex(choices);
  const hopStyle = useHopStyle(index + 1, { height: 6, angle: -3 });
  return (
    <StageView testID="story-playback" frame={FRAME} style={hopStyle}>
      <OrderCard choice={choices[index]} size={FRAME.width} />
    </StageView>
  );
}
