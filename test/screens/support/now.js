/** Where the clock stands when a screen is rendered. */
exports.NOW = Date.UTC(2027, 0, 7, 12);
