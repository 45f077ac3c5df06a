module.exports = require('../base.config').getMetroConfig(__dirname);
