export const CLASS_LEVELS = ['N', 'K1', 'K2', 'K3'];
export const ROUND_LENGTH_BY_CLASS = { N: 4, K1: 5, K2: 6, K3: 8 };
export const CHOICE_COUNT_BY_CLASS = { N: 2, K1: 3, K2: 3, K3: 4 };

export const LANGUAGES = ['zhHant', 'en'];
export const MAXIMUM_PROFILE_COUNT = 6;
export const MAXIMUM_NICKNAME_LENGTH = 12;
export const MAXIMUM_STARS = 3;
export const MAXIMUM_VOLUME_LEVEL = 5;

export const LADDER_LEVEL_COUNT = 12;
export const LADDER_PASS_COUNT = 5;

/** Interactions are laid out on this canvas. One unit is at least one point on any supported screen. */
export const STAGE_WIDTH = 320;
export const STAGE_HEIGHT = 380;
