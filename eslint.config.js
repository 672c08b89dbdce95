import path from "node:path";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const fromRoot = (file) => path.join(import.meta.dirname, file);

export default [
  {
    ignores: [
      "mobile/{dist*,generated,public,android,ios,.expo}/",
      "{data,data-demo,test-results,screenshots}/",
    ],
  },
  ...expo,
  {
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
    settings: {
      // Core is resolved to its source, not through node_modules, so named imports are checked.
      "import/resolver": {
        alias: {
          map: [
            ["@", fromRoot("mobile/src")],
            ["#core", fromRoot("core/src/index.js")],
            ["@family-planner/core", fromRoot("core/src/index.js")],
          ],
          extensions: [".js", ".json"],
        },
      },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/default": "error",
      "import/named": "error",
      // Made by the build.
      "import/no-unresolved": ["error", { ignore: ["/generated/"] }],
      "prefer-const": "error",
    },
  },
  {
    files: [
      "{backend,bench,e2e,scripts}/**/*.js",
      "*.js",
      "core/test/**/*.js",
      "mobile/{*.js,map/*.js}",
    ],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright's fixtures take a `use` callback and must destructure their first argument.
    files: ["e2e/**/*.js"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
  {
    files: ["mobile/test/**/*.js", "mobile/jest.setup.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
