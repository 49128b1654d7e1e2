const { name, slug, scheme, userInterfaceStyle } = require('../app.json').expo;

// This project only serves JS. The Android app is generated from the root configuration.
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['android', 'web'],
  web: { output: 'single' },
};
