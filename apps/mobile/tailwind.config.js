const { COLOR_NAMES } = require('./src/theme/colors');
const { RADII } = require('./src/theme/layout');

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(--color-${name})`])),
    },
    borderRadius: Object.fromEntries(
      Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
    ),
  },
};
