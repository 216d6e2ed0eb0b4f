/** `require.context` exists only in Metro. For Jest, this replaces each call with expo-router's ponyfill. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      call.replaceWith(template.expression.ast`
        require('expo-router/build/testing-library/require-context-ponyfill').default(
          require('node:path').resolve(__dirname, ${call.node.arguments[0]}),
        )
      `);
    },
  },
});
