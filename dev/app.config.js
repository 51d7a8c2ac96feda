const { expo } = require('../app.json');

/** The phone's development build is made from ../app.json. This root only serves JavaScript to it. */
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../assets/icon.png' },
};
