const ES_MODULE_PACKAGES = ["@reduxjs", "immer", "react-redux", "geolib", "@hyunbinseo"];

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packages, ...rest] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    setupFiles: ["./jest.setup.js"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      packages.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
      ...rest,
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  // The first test of a file also pays for compiling the app.
  testTimeout: 180_000,
};
