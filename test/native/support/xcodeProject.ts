import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import { parse } from 'plist';
import { readText, resolvePath } from './projectFiles';

export function readPlist(filePath: string) {
  return parse(readText(filePath));
}

function listPhaseFiles(buildPhase) {
  return buildPhase.props.files.map((file) =>
    path.relative(resolvePath('.'), file.props.fileRef.getRealPath()),
  );
}

function loadTarget(target) {
  const { buildSettings } = target.getDefaultConfiguration().props;
  return {
    name: target.props.name,
    buildSettings,
    buildPhases: target.props.buildPhases.map((buildPhase) => buildPhase.props),
    dependencyNames: target.props.dependencies.map(({ props }) => props.target.props.name),
    infoPlist: readPlist(`ios/${buildSettings.INFOPLIST_FILE}`),
    sourceFiles: listPhaseFiles(target.getSourcesBuildPhase()),
    resourceFiles: listPhaseFiles(target.getResourcesBuildPhase()),
  };
}

const project = XcodeProject.open(resolvePath('ios/Foyer.xcodeproj/project.pbxproj'));

export const xcodeTargets = project.rootObject.props.targets.map(loadTarget);
export const phoneTarget = xcodeTargets.find(({ name }) => name === 'Foyer');
export const watchTarget = xcodeTargets.find(({ name }) => name === 'FoyerWatch');
