const { expo } = require("../app.json");

// Expo resolves asset paths from this directory, not from the repository root.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  web: { output: "single", favicon: "../assets/images/favicon.png" },
};
