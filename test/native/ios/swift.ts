import assert from 'node:assert/strict';
import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';
import {once, read, type Check} from '../harness';
import {TARGETS} from './project';

const parser = new Parser();
parser.setLanguage(Swift as Parser.Language);

const swiftFiles = once(() =>
  [...new Set(TARGETS.flatMap(target => target.sources))]
    .filter(path => path.endsWith('.swift'))
    .map(path => ({path, root: parser.parse(read(path)).rootNode})),
);

function faultyLines(node: Parser.SyntaxNode): number[] {
  const inner = node.children.flatMap(faultyLines);
  return inner.length === 0 && node.hasError ? [node.startPosition.row + 1] : inner;
}

/** Top-level types and functions, and the functions that extend another type. */
function declaredIn(node: Parser.SyntaxNode): string[] {
  return node.children
    .filter(({type}) => type === 'class_declaration' || type === 'function_declaration')
    .flatMap(child =>
      child.childForFieldName('declaration_kind')?.text === 'extension'
        ? declaredIn(child.childForFieldName('body')!)
        : child.childForFieldName('name')!.text,
    );
}

export const swiftChecks: Check[] = [
  {
    name: 'every Swift file parses',
    run() {
      assert.notDeepEqual(faultyLines(parser.parse('func broken( {').rootNode), []);
      assert.deepEqual(swiftFiles().flatMap(({path, root}) => faultyLines(root).map(line => `${path}:${line}`)), []);
      return `${swiftFiles().length} files`;
    },
  },
  {
    name: "each target compiles every file of the project's that its Swift uses",
    run() {
      for (const {name, sources} of TARGETS) {
        const used = new Set(
          swiftFiles()
            .filter(({path}) => sources.includes(path))
            .flatMap(({root}) => root.descendantsOfType(['simple_identifier', 'type_identifier']))
            .map(({text}) => text),
        );
        const lacking = swiftFiles()
          .filter(({path}) => !sources.includes(path))
          .flatMap(({root}) => declaredIn(root))
          .filter(declared => used.has(declared));
        assert.deepEqual({[name]: lacking}, {[name]: []});
      }
    },
  },
];
