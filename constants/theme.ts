/** Barn red, cream and lamp black. Text on `primary` is `surface`. */
export const THEMES = {
  light: {
    primary: '#9E2A20',
    secondary: '#66594A',
    background: '#F3EBDA',
    surface: '#FFFBF2',
    text: '#211C17',
    border: '#DACDB2',
  },
  dark: {
    primary: '#F09580',
    secondary: '#B9AC98',
    background: '#171412',
    surface: '#26211D',
    text: '#F3EBDA',
    border: '#453C33',
  },
};

export type Theme = (typeof THEMES)['light'];

/** A named point has one of these in both the guide's text and its drawing. Each reads well on `surface`. */
export const POINT_COLORS = {
  light: ['#1554B8', '#146C3A', '#8A2BA8', '#9A4A00', '#00697A', '#B0175F', '#54569B', '#5C6200'],
  dark: ['#8CB8FF', '#72D69A', '#DDA2F5', '#FFB866', '#66D5E3', '#FF9CC7', '#B9BBF2', '#D0D76A'],
};

/** From this width, tabs become a side rail and screens use two columns. */
export const WIDE = 768;
export const RAIL = 97;
