import { Illustration } from '../../../components/shared/Illustration';
import { useIsSpeaking } from '../../../hooks/useAudio';

/** The teacher in `pose`, 'greeting' or 'waving'. Without one, she speaks and listens in turn. */
export function Teacher({ pose, size, style }) {
  const conversationPose = useIsSpeaking() ? 'speaking' : 'listening';
  const shownPose = pose ?? conversationPose;
  return (
    <Illustration
      testID={`teacher-${shownPose}`}
      id={`interview_teacher_${shownPose}`}
      size={size}
      style={style}
    />
  );
}
