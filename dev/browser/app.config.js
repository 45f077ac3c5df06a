module.exports = { ...require('../shared.config').getAppConfig(), platforms: ['web'] };
