import { XMLValidator } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';
import { Language, Parser, Query } from 'web-tree-sitter';
import { listFiles, readText, REPOSITORY_ROOT } from './support/projectFiles';

await Parser.init();

async function createSyntaxChecker(languageName: string) {
  const language = await Language.load(
    `${REPOSITORY_ROOT}/node_modules/tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`,
  );
  const parser = new Parser().setLanguage(language);
  const errorQuery = new Query(language, '(ERROR) @error (MISSING) @error');
  return function listErrorLines(source: string) {
    return errorQuery
      .captures(parser.parse(source).rootNode)
      .map(({ node }) => node.startPosition.row + 1);
  };
}

describe.each([
  { language: 'kotlin', files: listFiles('android', '.kt'), invalidSource: 'fun ring( { }' },
  { language: 'swift', files: listFiles('ios', '.swift'), invalidSource: 'func ring( { }' },
])('$language', async ({ language, files, invalidSource }) => {
  const listErrorLines = await createSyntaxChecker(language);

  it('reports an unclosed parameter list', () => {
    expect(listErrorLines(invalidSource)).toContain(1);
  });

  it.each(files)('%s has no syntax error', (filePath) => {
    expect(listErrorLines(readText(filePath))).toEqual([]);
  });
});

const xmlFiles = [...listFiles('android'), ...listFiles('ios')].filter((filePath) =>
  /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/.test(filePath),
);

it.each(xmlFiles)('%s is well-formed XML', (filePath) => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});
