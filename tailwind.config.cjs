/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['{app,components,theme}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A weight is chosen by its family: font-regular, font-strong or font-heavy.
  corePlugins: { fontWeight: false },
  theme: {
    colors: require('./theme/colours.json'),
    extend: {
      fontFamily: {
        regular: ['Inter_400Regular'],
        strong: ['Inter_600SemiBold'],
        heavy: ['Inter_800ExtraBold'],
      },
    },
  },
};
