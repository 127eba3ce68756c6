const config = require('../tailwind.config.cjs');

// Tailwind takes its config from the working directory, which may be this one.
module.exports = {
  ...config,
  content: { relative: true, files: config.content.files.map((files) => `../${files}`) },
};
