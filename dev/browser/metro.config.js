module.exports = require('../shared.config').getMetroConfig(__dirname);
