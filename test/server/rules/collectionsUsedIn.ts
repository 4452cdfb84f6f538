import ts from 'typescript';

const ANY_ID = '*';

/** What a path comes to, following constants and path functions. Parts known only at run time are `*`. */
function textOf(node: ts.Node | undefined, checker: ts.TypeChecker): string {
  if (!node) {
    return ANY_ID;
  }
  if (ts.isStringLiteralLike(node)) {
    return node.text;
  }
  if (ts.isTemplateExpression(node)) {
    return node.templateSpans.reduce(
      (text, {expression, literal}) =>
        text + textOf(expression, checker) + literal.text,
      node.head.text,
    );
  }
  if (ts.isIdentifier(node) || ts.isPropertyAccessExpression(node)) {
    const symbol = checker.getSymbolAtLocation(node);
    const isImported = symbol?.declarations?.some(ts.isImportSpecifier);
    const origin =
      symbol && isImported ? checker.getAliasedSymbol(symbol) : symbol;
    return textOf(origin?.valueDeclaration, checker);
  }
  if (ts.isVariableDeclaration(node) || ts.isPropertyAssignment(node)) {
    return textOf(node.initializer, checker);
  }
  if (ts.isCallExpression(node)) {
    return textOf(node.expression, checker);
  }
  return ts.isArrowFunction(node) ? textOf(node.body, checker) : ANY_ID;
}

function collectionOf(call: ts.CallExpression, checker: ts.TypeChecker) {
  const path = (place: number) =>
    textOf(call.arguments[place], checker).split('/');
  switch (
    call.expression.getLastToken()?.getText() ??
    call.expression.getText()
  ) {
    case 'collection':
    case 'collectionGroup':
      return path(0).at(-1);
    case 'doc':
      return path(0).at(-2);
    case 'readDocument':
      return path(1).at(-2);
    default:
      return undefined;
  }
}

/** Read from the source, so that a collection counts even if no test writes to it. */
export function collectionsUsedIn(...folders: string[]) {
  const files = folders.flatMap(folder =>
    ts.sys.readDirectory(folder, ['.ts'], ['**/__tests__']),
  );
  const program = ts.createProgram(files, {
    module: ts.ModuleKind.Preserve,
    noLib: true,
    noResolve: true,
    types: [],
  });
  const checker = program.getTypeChecker();
  const names = new Set<string>();

  function visit(node: ts.Node) {
    const name = ts.isCallExpression(node) && collectionOf(node, checker);
    if (name) {
      names.add(name);
    }
    node.forEachChild(visit);
  }

  files.forEach(file => visit(program.getSourceFile(file)!));
  return [...names].sort();
}
