export const COMPOUNDS_WORDS = [];
