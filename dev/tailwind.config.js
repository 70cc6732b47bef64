// NativeWind's Tailwind process reads its configuration only from the working directory.
module.exports = require('../tailwind.config');
