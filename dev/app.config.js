require('tsx/cjs');

const { createAppConfig } = require('../app.config.ts');

module.exports = { ...createAppConfig('../assets'), platforms: ['ios', 'android', 'web'] };
