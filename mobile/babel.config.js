module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    plugins: [["module-resolver", { cwd: __dirname, alias: { "@": "./src" } }]],
  };
};
