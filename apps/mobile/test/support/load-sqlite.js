const initSqlJs = require('sql.js');
const { phone } = require('./phone');

// The app opens its databases as soon as it is imported, so SQLite must be ready before any test file.
module.exports = async () => {
  phone.sqlite = await initSqlJs();
};
