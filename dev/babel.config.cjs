module.exports = require('@ramplight/mobile/babel.config.js');
