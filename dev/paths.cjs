// CommonJS, because Node, Jest and Playwright all load this module and only Node has import.meta.
const path = require('node:path');

exports.ROOT_DIRECTORY = path.resolve(__dirname, '..');
exports.SERVER_DIRECTORY = path.resolve(__dirname, '../server');
