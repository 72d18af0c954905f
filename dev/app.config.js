const { expo } = require("../app.json");

// This project root is one directory below app.json, so its asset and plugin paths gain a level.
module.exports = JSON.parse(JSON.stringify(expo), (_key, value) =>
  typeof value === "string" && value.startsWith("./") ? `.${value}` : value,
);
