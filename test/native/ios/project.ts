import assert from 'node:assert/strict';
import {join} from 'node:path';
import xcode from 'xcode';
import {ROOT} from '../harness';

type References = Array<{value: string}>;

/** The fields of project.pbxproj's objects that the checks read. */
interface ProjectObject {
  isa: string;
  name: string;
  path?: string;
  mainGroup: string;
  target: string;
  fileRef: string;
  productReference: string;
  buildConfigurationList: string;
  dstSubfolderSpec?: number;
  shellScript?: string;
  buildSettings: Record<string, string>;
  children?: References;
  targets: References;
  files: References;
  buildPhases: References;
  dependencies: References;
  buildConfigurations: References;
}

const PLUG_INS_FOLDER = 13;

const {objects, rootObject} = xcode.project(join(ROOT, 'ios/Kithbell.xcodeproj/project.pbxproj')).parseSync().hash.project;
const byId: Record<string, ProjectObject> = Object.assign({}, ...Object.values(objects));

function objectOf(id: string): ProjectObject {
  assert(byId[id], `The Xcode project refers to ${id}, which it lacks`);
  return byId[id];
}

const listed = (references: References) => references.map(({value}) => objectOf(value));
const unquoted = (text = ''): string => (text.startsWith('"') ? JSON.parse(text) : text);

function pathsBelow(id: string, folder: string): Array<[string, string]> {
  const {path, children = []} = objectOf(id);
  const own = join(folder, unquoted(path));
  return [[id, own], ...children.flatMap(({value}) => pathsBelow(value, own))];
}

const project = objectOf(rootObject);
const paths = new Map(pathsBelow(project.mainGroup, 'ios'));

/** A translated file stands for one file in each language. */
function filesOf(phase: ProjectObject): string[] {
  return listed(phase.files)
    .flatMap(({fileRef}) => objectOf(fileRef).children ?? {value: fileRef})
    .map(({value}) => paths.get(value)!);
}

export const TARGETS = listed(project.targets).map(target => {
  const phases = listed(target.buildPhases);
  const filesIn = (isa: string) => phases.filter(phase => phase.isa === isa).flatMap(filesOf);
  const configurations = listed(objectOf(target.buildConfigurationList).buildConfigurations);
  return {
    name: target.name,
    product: paths.get(target.productReference),
    sources: filesIn('PBXSourcesBuildPhase'),
    resources: filesIn('PBXResourcesBuildPhase'),
    plugIns: phases.filter(phase => phase.dstSubfolderSpec === PLUG_INS_FOLDER).flatMap(filesOf),
    scripts: phases.map(phase => unquoted(phase.shellScript)).join(''),
    dependencies: listed(target.dependencies).map(dependency => objectOf(dependency.target).name),
    setting(name: string): string {
      const [debug, release] = configurations.map(({buildSettings}) => unquoted(buildSettings[name]));
      assert.equal(debug, release, `${name} differs between the builds of ${target.name}`);
      return debug!;
    },
  };
});
