module.exports = require('../base.config').getAppConfig();
