const { name, slug, version, orientation, userInterfaceStyle } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: require.resolve('../assets/splash-icon.png') },
};
