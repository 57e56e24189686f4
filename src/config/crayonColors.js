/** What each crayon draws, by colour id. Stored pictures refer to these ids. */
export const CRAYON_COLORS = {
  red: '#EE4B44',
  orange: '#FF9838',
  yellow: '#FFD93D',
  lightGreen: '#A4E078',
  green: '#2FA864',
  lightBlue: '#9ADCFA',
  blue: '#2F80E0',
  purple: '#9A68D8',
  pink: '#FFA3C0',
  brown: '#A9703F',
  grey: '#B1B0BC',
  black: '#2C2930',
  white: '#FFFFFF',
};

/** The eraser paints this colour, and an unfilled region shows it. */
export const PAPER_COLOR_ID = 'white';
