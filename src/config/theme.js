import tokens from './tokens.json';

export const COLORS = {
  ...tokens.color,
  scrim: 'rgba(74, 47, 43, 0.55)',
  touchHighlight: 'rgba(255, 212, 77, 0.45)',
  transparent: 'transparent',
  danger: '#B3261E',
  primarySurface: '#EFEEFC',
  lawn: '#B4E6B0',
};

/** The illustration tones, for example `PALETTE.blue500`. */
export const PALETTE = tokens.illustration;
export const GRADIENTS = tokens.gradient;

/** Face, lower edge and text colours of raised controls. */
export const TONES = {
  surface: {
    face: COLORS.surface,
    edge: COLORS.surfaceBorder,
    text: COLORS.colorPrimary,
  },
  primary: {
    face: COLORS.colorPrimary,
    edge: COLORS.colorPrimaryDark,
    text: COLORS.textInverse,
  },
  accent: {
    face: COLORS.colorAccent,
    edge: COLORS.colorAccentDark,
    text: COLORS.textPrimary,
  },
  action: { face: COLORS.colorAction, edge: COLORS.colorActionDark },
  danger: { face: COLORS.danger, edge: '#7F1A15', text: COLORS.textInverse },
  muted: {
    face: PALETTE.gray500,
    edge: PALETTE.gray700,
    text: COLORS.textSecondary,
  },
  violet: { face: PALETTE.violet200, edge: PALETTE.violet500 },
  orange: { face: PALETTE.orange200, edge: PALETTE.orange700 },
  green: { face: PALETTE.green200, edge: PALETTE.green700 },
  blue: { face: PALETTE.blue200, edge: PALETTE.blue500 },
  pink: { face: PALETTE.pink200, edge: PALETTE.pink700 },
};

/** Grounds of picture tiles, used in rotation. */
export const TILE_COLORS = [
  PALETTE.yellow200,
  PALETTE.blue200,
  PALETTE.pink200,
  PALETTE.violet200,
  PALETTE.green200,
];

export const FONT_SIZES = {
  prompt: 32,
  title: 26,
  label: 20,
  body: 17,
  caption: 15,
  chart: 12,
};

export const RADII = { chip: 12, parentCard: 20, childCard: 28, pill: 999 };
export const TOUCH_TARGETS = { child: 64, parent: 48 };
export const SCREEN_MARGIN = 16;
export const MAXIMUM_CONTENT_WIDTH = 640;
export const MAXIMUM_FONT_SCALE = 2;
export const SHADOW = { boxShadow: '0 8px 14px rgba(74, 47, 43, 0.16)' };
export const SOFT_SHADOW = { boxShadow: '0 3px 10px rgba(74, 47, 43, 0.08)' };
