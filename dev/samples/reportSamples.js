export const REPORT_SAMPLES = {};
