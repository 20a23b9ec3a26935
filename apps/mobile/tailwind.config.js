const palettes = require('./lib/theme/palettes.json');

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, channels(hex)]));

module.exports = {
  content: ['./{app,components,lib}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font file, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
    },
    borderRadius: { none: '0', sm: '10px', md: '14px', lg: '20px', xl: '24px', full: '9999px' },
    extend: {
      fontFamily: {
        regular: 'PlusJakartaSans_400Regular',
        medium: 'PlusJakartaSans_500Medium',
        semibold: 'PlusJakartaSans_600SemiBold',
        bold: 'PlusJakartaSans_700Bold',
        extrabold: 'PlusJakartaSans_800ExtraBold',
      },
    },
  },
  plugins: [
    ({ addBase }) => addBase({ ':root': variables(palettes.light), '.dark:root': variables(palettes.dark) }),
  ],
};
