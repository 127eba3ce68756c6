// Tailwind takes its config from the working directory, which may be this one.
module.exports = {
  ...require('../tailwind.config.cjs'),
  content: { relative: true, files: ['../{app,components,theme}/**/*.{ts,tsx}'] },
};
