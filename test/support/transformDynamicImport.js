/** A Babel plugin for Jest, whose CommonJS runtime cannot evaluate `import()`. */
module.exports = ({ template }) => ({
  name: 'transform-dynamic-import',
  visitor: {
    Import({ parentPath }) {
      const [source] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${source}))`,
      );
    },
  },
});
