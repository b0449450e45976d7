const { FONT_FAMILIES, PALETTES } = require('./lib/palette');

const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24];
const textSize = (px, leading = 1.6) => [`${px / 16}rem`, `${Math.round(px * leading) / 16}rem`];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Text is in rem and everything else in px, so a browser's text size behaves as a phone's does.
    spacing: { px: '1px', ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])) },
    borderRadius: {
      md: '8px',
      lg: '10px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '20px',
      '4xl': '40px',
      full: '9999px',
    },
    fontSize: {
      xs: textSize(13),
      sm: textSize(14),
      base: textSize(16),
      lg: textSize(18),
      xl: textSize(20, 1.5),
      '2xl': textSize(24, 1.5),
      '3xl': textSize(30, 1.5),
    },
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
      fontFamily: {
        regular: [FONT_FAMILIES.regular, 'sans-serif'],
        heavy: [FONT_FAMILIES.heavy, 'sans-serif'],
      },
      maxWidth: { column: '560px' },
    },
  },
};
