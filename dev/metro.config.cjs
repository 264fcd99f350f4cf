module.exports = require('@ramplight/mobile/metro.config.js');
