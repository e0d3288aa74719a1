import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { listFiles, listMatches, readSources, readText } from './projectFiles';

const REPEATED_ELEMENTS = ['uses-permission', 'activity', 'service', 'receiver', 'provider'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => REPEATED_ELEMENTS.includes(name),
});

function omitRemoved(elements = []) {
  return elements.filter((element) => element.node !== 'remove');
}

/** Returns names such as `drawable/ic_notification`. */
function listResources(moduleName: string) {
  return listFiles(`${moduleName}/src`)
    .filter((filePath) => filePath.includes('/res/'))
    .flatMap((filePath) => {
      const [type] = path.basename(path.dirname(filePath)).split('-');
      if (type !== 'values') return `${type}/${path.parse(filePath).name}`;
      const declarations = readText(filePath).matchAll(/<(?:string-)?(\w+) name="([\w.]+)"/g);
      return [...declarations].map(([, valueType, name]) => `${valueType}/${name}`);
    });
}

function loadModule(name: string) {
  const { manifest } = parser.parse(readText(`${name}/src/main/AndroidManifest.xml`));
  const { application } = manifest;
  const [namespace] = listMatches(readText(`${name}/build.gradle`), /namespace\W+([\w.]+)/g);
  const activities = omitRemoved(application.activity);
  const services = omitRemoved(application.service);
  const components = [
    application,
    ...activities,
    ...services,
    ...omitRemoved(application.receiver),
    ...omitRemoved(application.provider),
  ];
  return {
    name,
    application,
    activities,
    services,
    classNames: components.flatMap(
      (component) => component.name?.replace(/^\./, `${namespace}.`) ?? [],
    ),
    permissions: omitRemoved(manifest['uses-permission']).map((permission) => permission.name),
    resources: listResources(name),
    kotlinSource: readSources(name, '.kt'),
    xmlSource: readSources(name, '.xml'),
  };
}

/** Every module that settings.gradle includes. */
export const androidModules = listMatches(
  readText('android/settings.gradle'),
  /^include ':(\w+)'/gm,
).map((name) => loadModule(`android/${name}`));

export const phoneModule = androidModules.find(({ name }) => name === 'android/app');
