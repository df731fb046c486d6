module.exports = require('@emt/mobile/babel.config');
