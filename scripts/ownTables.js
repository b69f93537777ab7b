const WRITES = ['insert', 'update', 'delete'];
const SQL_WRITE = /\b(insert into|update|delete from)\s*$/i;

/** The argument of `.from(…)` earlier in a query's chain. */
function selectedFrom(node) {
  if (node.type !== 'CallExpression' || node.callee.type !== 'MemberExpression') return undefined;
  return node.callee.property.name === 'from' ? node.arguments[0] : selectedFrom(node.callee.object);
}

/**
 * An ESLint rule: a table is written and locked only by its owner. The owner imports it from a `tables` file,
 * and the import rules leave everyone else only an entry file to take it from.
 */
export const ownTables = {
  meta: {
    messages: { foreign: 'Only the owner of `{{name}}` writes or locks it. Call a function of theirs.' },
  },
  create(context) {
    const foreign = new Set();
    const check = (table) => {
      if (foreign.has(table?.name)) context.report({ node: table, messageId: 'foreign', data: table });
    };
    return {
      ImportSpecifier({ local, parent }) {
        if (!parent.source.value.endsWith('/tables')) foreign.add(local.name);
      },
      'CallExpression[callee.type="MemberExpression"]'({ callee, arguments: [first] }) {
        const onDatabase = (callee.object.property ?? callee.object).name === 'db';
        if (onDatabase && WRITES.includes(callee.property.name)) check(first);
        if (callee.property.name === 'for') check(selectedFrom(callee.object));
      },
      TemplateLiteral({ quasis, expressions }) {
        expressions.filter((_, index) => SQL_WRITE.test(quasis[index].value.raw)).forEach(check);
      },
    };
  },
};
