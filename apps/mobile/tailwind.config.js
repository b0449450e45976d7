const { PALETTES } = require('./lib/look/palette');
const { FONT_FAMILIES, TEXT_SIZES } = require('./lib/look/typography');

const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24];

// NativeWind builds this file once per platform. Phones cap the growth of text through a prop instead.
const native = ['android', 'ios', 'native'].includes(process.env.NATIVEWIND_OS);

function textSize({ px, leading, maxScale }) {
  const length = (size) => (native ? `${size}px` : `min(${size / 16}rem, ${size * maxScale}px)`);
  return [length(px), length(Math.round(px * leading))];
}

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
    fontSize: Object.fromEntries(Object.entries(TEXT_SIZES).map(([name, size]) => [name, textSize(size)])),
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
