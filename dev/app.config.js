const { name, version, extra, userInterfaceStyle } = require('../mobile/app.config');

module.exports = {
  name,
  slug: 'landfall-dev',
  version,
  extra,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'en-AU' },
};
