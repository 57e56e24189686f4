export const INTERVIEW_REDUCERS = {};
