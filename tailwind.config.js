const roles = ['primary', 'secondary', 'background', 'surface', 'text', 'border'];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/components/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(roles.map((role) => [role, `rgb(var(--${role}) / <alpha-value>)`])),
      fontFamily: {
        body: ['AtkinsonHyperlegible_400Regular'],
        strong: ['AtkinsonHyperlegible_700Bold'],
        book: ['Alegreya_400Regular'],
        display: ['Alegreya_700Bold'],
      },
    },
  },
};
