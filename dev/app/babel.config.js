module.exports = require('@ferngate/frontend/babel.config');
