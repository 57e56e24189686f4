export const INTERVIEW_SAMPLES = {};
