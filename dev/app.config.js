const { require: requireTypeScript } = require('tsx/cjs/api');

const { createBaseConfig } = requireTypeScript('../app.config.ts', module.filename);

module.exports = {
  ...createBaseConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: require.resolve('../assets/splash-light.png') },
};
