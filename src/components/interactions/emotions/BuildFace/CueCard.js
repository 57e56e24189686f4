import { ChoiceCard } from '../../../stage/ChoiceCard';
import { Portrait } from './Portrait';

const PORTRAIT_MARGIN = 6;

/** What to go by: the face to copy, the story's picture, or else a speaker. A tap repeats the prompt. */
export function CueCard({ question, frame, onPress }) {
  const {
    faces,
    modelFeeling,
    storyIllustration = 'icon_speaker',
  } = question.scene;
  const size = frame.width - 2 * PORTRAIT_MARGIN;
  return (
    <ChoiceCard
      choice={{
        id: 'cue',
        label: question.prompt,
        illustration: storyIllustration,
      }}
      frame={frame}
      onPress={onPress}
    >
      {modelFeeling && (
        <Portrait
          illustration={faces[0].illustration}
          parts={{ eyes: modelFeeling, mouth: modelFeeling }}
          frame={{
            x: PORTRAIT_MARGIN,
            y: PORTRAIT_MARGIN,
            width: size,
            height: size,
          }}
        />
      )}
    </ChoiceCard>
  );
}
