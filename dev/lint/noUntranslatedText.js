// eslint-plugin-i18next skips upper-case constants and default parameters, which hold many texts.

const TEXT_PROPERTY_PATTERN = /(title|label|message|caption|hint|placeholder)$/i;
const WORD_PATTERN = /(^|[\s(])[A-Za-z][a-z’]+(-[a-z]+)*[).,:…?!]*(\s|$)/;
// Brands, units, date patterns and the authorization scheme are the same in every language.
const NEUTRAL_WORD_PATTERN = /\b(Flagfall|(Apple|Google) Maps|Waze|km|min|yyyy|Bearer)\b/g;

const TECHNICAL_ATTRIBUTES = ['name', 'preserveAspectRatio'];
const ROUTE_PROPERTIES = ['route', 'screen'];
const ROUTE_FUNCTIONS = ['navigate', 'replace', 'popTo', 'linkTo'];
const TRANSPARENT_TYPES = ['ConditionalExpression', 'LogicalExpression', 'JSXExpressionContainer'];

/** Returns the node that receives the value of `node`, such as an attribute or a call. */
function findReceiver({ parent }) {
  return TRANSPARENT_TYPES.includes(parent.type) ? findReceiver(parent) : parent;
}

function getReceiverName({ name, key, left, id, callee }) {
  return (name ?? key ?? left ?? id ?? callee?.property ?? callee)?.name ?? '';
}

function isTechnicalReceiver(receiver) {
  const name = getReceiverName(receiver);
  if (receiver.type === 'NewExpression') return name.endsWith('Error');
  if (receiver.type === 'CallExpression') return ROUTE_FUNCTIONS.includes(name);
  if (receiver.type === 'BinaryExpression') return receiver.operator !== '+';
  if (receiver.type === 'JSXAttribute') return TECHNICAL_ATTRIBUTES.includes(name);
  return ROUTE_PROPERTIES.includes(name);
}

function isUntranslated(node, source) {
  const text = source.replace(NEUTRAL_WORD_PATTERN, '');
  const receiver = findReceiver(node);
  if (!WORD_PATTERN.test(text) || receiver.key === node || isTechnicalReceiver(receiver)) {
    return false;
  }
  // A single lower-case word is an identifier, unless its position shows that it is displayed.
  const isDisplayed =
    'children' in receiver || TEXT_PROPERTY_PATTERN.test(getReceiverName(receiver));
  return isDisplayed || /^[A-Z]|\s/.test(text);
}

export const noUntranslatedText = {
  meta: {
    type: 'problem',
    messages: {
      untranslated: 'Move "{{text}}" to the catalogues, as docs/languages.md describes.',
    },
  },
  create(context) {
    function checkText(node, text) {
      if (typeof text === 'string' && isUntranslated(node, text)) {
        context.report({ node, messageId: 'untranslated', data: { text: text.trim() } });
      }
    }
    return {
      'Literal, JSXText': (node) => checkText(node, node.value),
      TemplateLiteral: (node) =>
        checkText(node, node.quasis.map(({ value }) => value.cooked).join('{}')),
    };
  },
};
