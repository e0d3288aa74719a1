import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { TemporaryDirectory } from '../support/TemporaryDirectory';
import { listFiles, listMatches, readText, runReactNativeCli } from './support/projectFiles';

const outputDirectory = new TemporaryDirectory();
const { codegenConfig } = JSON.parse(readText('package.json'));

function listModuleNames(platformSuffix: string) {
  return listFiles('src/native/specs', `${platformSuffix}.ts`).map((filePath) =>
    path.parse(filePath).name.replace('Native', ''),
  );
}

/** Returns each method name with its parameter types, in lower case to equate boolean and Boolean. */
function listSignatures(source: string, methodPattern: RegExp, parameterNamePattern: RegExp) {
  return listMatches(source, methodPattern).map((method) =>
    method.replace(parameterNamePattern, '').replace(/\s/g, '').toLowerCase(),
  );
}

function listObjectiveCMethods(source: string) {
  return listMatches(source.replace(/\s+/g, ' '), /- (\(void\)[^;{]+?) ?[;{]/g);
}

beforeAll(
  () => runReactNativeCli('codegen', '--platform', 'all', '--outputPath', outputDirectory.path),
  120_000,
);
afterAll(() => outputDirectory.dispose());

it.each(listModuleNames('Android'))(
  'Kotlin overrides every generated method of %s',
  (moduleName) => {
    const specName = `Native${moduleName}Spec`;
    const [javaPath] = listFiles(`${outputDirectory.path}/android/app/build`, `${specName}.java`);
    const kotlinSource = listFiles('android/app', '.kt')
      .map(readText)
      .find((source) => source.includes(`${specName}(`));

    const generatedSignatures = listSignatures(
      readText(javaPath),
      /abstract \w+ (\w+\(.*\));/g,
      / \w+(?=[,)])/g,
    );
    const overriddenSignatures = listSignatures(
      kotlinSource,
      /override fun (\w+\([^)]*\))/g,
      /\w+: /g,
    );

    expect(generatedSignatures).not.toEqual([]);
    expect(overriddenSignatures).toEqual(expect.arrayContaining(generatedSignatures));
  },
);

it.each(listModuleNames('Android'))('FoyerPackage registers %s', (moduleName) => {
  const [packagePath] = listFiles('android/app', 'FoyerPackage.kt');

  expect(readText(packagePath)).toContain(`Native${moduleName}Spec.NAME to`);
});

it.each(listModuleNames('IOS'))(
  'the registered provider of %s implements every generated method',
  (moduleName) => {
    const [headerPath] = listFiles(`${outputDirectory.path}/build`, `${codegenConfig.name}.h`);
    const [protocol] = listMatches(
      readText(headerPath),
      new RegExp(`@protocol Native${moduleName}Spec(.*?)@end`, 'gs'),
    );
    const providerSource = readText(
      `ios/Foyer/${codegenConfig.ios.modulesProvider[moduleName]}.mm`,
    );

    expect(listObjectiveCMethods(providerSource)).toEqual(listObjectiveCMethods(protocol));
  },
);
