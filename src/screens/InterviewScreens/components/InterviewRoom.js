import { ChildScreenLayout } from '../../../components/shared/ChildScreenLayout';

/** A child screen in the interview room. It takes the props of ChildScreenLayout. */
export function InterviewRoom(layoutProps) {
  return (
    <ChildScreenLayout backdrop="backdrop_interview_room" {...layoutProps} />
  );
}
