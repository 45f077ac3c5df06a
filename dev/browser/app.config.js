module.exports = { ...require('../base.config').getAppConfig(), platforms: ['web'] };
