const path = require("node:path");

const { createMetroConfig } = require("../scripts/createMetroConfig");

const config = createMetroConfig(__dirname);
// Metro resolves these directories on demand, but sees edits only in those that it watches.
config.watchFolders.push(
  ...["src", "assets", "test"].map((name) => path.join(__dirname, "..", name)),
);

module.exports = config;
