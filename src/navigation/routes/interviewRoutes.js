export const INTERVIEW_ROUTES = [];
