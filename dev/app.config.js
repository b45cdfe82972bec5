const { name, slug, version, icon } = require("../app.json").expo;

module.exports = { name, slug, version, platforms: ["web"], web: { favicon: `../${icon}` } };
