const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor } =
  require('../app.json').expo;

// This project is only served, never built, so it takes none of the native settings.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
  extra: { supportEmail: 'support@example.com' },
};
