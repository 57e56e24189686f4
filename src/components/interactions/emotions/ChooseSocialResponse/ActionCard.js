import { EDGE_HEIGHT } from '../../../shared/RaisedButton';
import { ChoiceCard } from '../../../stage/ChoiceCard';
import { StageView } from '../../../stage/StageView';
import { PuppetScene, SCENE_SIZE } from './PuppetScene';

const MARGIN = 2;

/** A card that shows `scene` in miniature, with Ming doing `choice`. */
export function ActionCard({ choice, scene, frame, ...cardProps }) {
  const height = frame.height - EDGE_HEIGHT - 2 * MARGIN;
  const ratio = height / SCENE_SIZE.height;
  const width = SCENE_SIZE.width * ratio;
  return (
    <ChoiceCard choice={choice} frame={frame} {...cardProps}>
      <StageView
        frame={{ x: (frame.width - width) / 2, y: MARGIN, width, height }}
      >
        <PuppetScene
          actorIllustration={choice.illustration}
          partnerIllustration={scene.startIllustration}
          propIllustration={scene.propIllustration}
          propPosition={choice.propPosition ?? scene.propPosition}
          ratio={ratio}
        />
      </StageView>
    </ChoiceCard>
  );
}
