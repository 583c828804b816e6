// Tailwind reads the configuration of the working directory.
module.exports = require('../tailwind.config');
