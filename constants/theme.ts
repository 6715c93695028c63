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

export const FONTS = {
  body: 'AtkinsonHyperlegible_400Regular',
  strong: 'AtkinsonHyperlegible_700Bold',
  book: 'Alegreya_400Regular',
  display: 'Alegreya_700Bold',
};

/** From this width, tabs become a side rail and screens use two columns. */
export const WIDE = 768;
