const path = require("node:path");

const { createMetroConfig } = require("../metro.base.config");

const config = createMetroConfig(__dirname);
config.watchFolders = [path.join(__dirname, ".."), path.join(__dirname, "../../node_modules")];

module.exports = config;
