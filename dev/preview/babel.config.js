module.exports = require('@townlane/mobile/babel.config');
