export const INTERVIEW_ITEMS = [];
