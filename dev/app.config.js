const { expo } = require('../app.json');

// The production identity, with paths that resolve from this directory.
const productionConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: productionConfig.icon },
};
