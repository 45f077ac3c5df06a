module.exports = require('../shared.config').getAppConfig();
