import {
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { buildDocumentPage } from './build-document-page';
import { writeProjectFile } from './project-files';

const PAGE_NAME = 'document-page.html';

const withAndroidAsset: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      writeProjectFile(mod.modRequest, `app/src/main/assets/${PAGE_NAME}`, buildDocumentPage());
      return mod;
    },
  ]);

const withIosResource: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    writeProjectFile(mod.modRequest, PAGE_NAME, buildDocumentPage());
    IOSConfig.XcodeUtils.ensureGroupRecursively(mod.modResults, 'Resources');
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: PAGE_NAME,
      groupName: 'Resources',
      project: mod.modResults,
      isBuildFile: true,
    });
    return mod;
  });

/** Ships the page that shows PDFs and text as a file inside each app. */
export const withDocumentPage: ConfigPlugin = (config) => withIosResource(withAndroidAsset(config));
