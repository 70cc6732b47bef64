import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

import { listFiles } from '~/dev/cli/listFiles';
import { REPOSITORY_ROOT } from '~/dev/cli/paths';

const SOURCE_DIRECTORY = path.join(REPOSITORY_ROOT, 'src');
/** The name of a prop, property or variable that holds classes. */
const CLASS_HOLDER_NAME = /(className|class|classes)$/i;
/** `Text` pairs each of these with a `native:` class. */
const BROWSER_ONLY_CLASSES = ['text-start', 'text-end'];

/** Returns the strings that `node` can evaluate to, without those in its conditions. */
function collectStrings(node: ts.Node | undefined): string[] {
  if (!node) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(collectStrings);
  if (ts.isBinaryExpression(node) && node.operatorToken.getText() === '&&') return collectStrings(node.right);
  if (ts.isJsxExpression(node) || ts.isParenthesizedExpression(node)) return collectStrings(node.expression);
  if (ts.isObjectLiteralExpression(node)) return node.properties.flatMap(collectStrings);
  return ts.isPropertyAssignment(node) ? collectStrings(node.initializer) : [];
}

function collectClassLists(node: ts.Node): string[] {
  const classLists: string[] = [];
  const isAssignment = ts.isJsxAttribute(node) || ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node);
  if (isAssignment && CLASS_HOLDER_NAME.test(node.name.getText())) classLists.push(...collectStrings(node.initializer));
  if (ts.isCallExpression(node) && node.expression.getText() === 'joinClasses') {
    classLists.push(...node.arguments.flatMap(collectStrings));
  }
  node.forEachChild((child) => void classLists.push(...collectClassLists(child)));
  return classLists;
}

function readClassNames(filePath: string) {
  const text = readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8');
  if (!/class/i.test(text)) return [];
  const sourceFile = ts.createSourceFile(filePath, text, ts.ScriptTarget.Latest, true);
  return collectClassLists(sourceFile).flatMap((classList) => classList.match(/\S+/g) ?? []);
}

/** Compiles the style sheet as Metro does for a phone. */
function compileNativeRules() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input=global.css', '--no-autoprefixer'],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, NATIVEWIND_OS: 'android' },
      stdio: 'pipe',
    },
  );
  return cssToReactNativeRuntime(css, { ignorePropertyWarningRegex: ['^--tw-'] }).rules ?? {};
}

// nativewind silently drops an unknown class, and any declaration that only a browser supports.
test('every class compiles to a native style', () => {
  const rules = compileNativeRules();
  const isSupported = (name: string) =>
    BROWSER_ONLY_CLASSES.includes(name) || (name in rules && !rules[name]?.warnings);
  const usages = listFiles(SOURCE_DIRECTORY, [/\.test\./]).flatMap((filePath) =>
    readClassNames(filePath).map((className) => ({ filePath, className })),
  );

  expect(usages).toContainEqual({ filePath: 'components/cards/Card.tsx', className: 'border-primary' });
  expect(usages.filter(({ className }) => !isSupported(className))).toEqual([]);
});
