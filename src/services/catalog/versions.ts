import { EngineError } from '../common/errors';
import type { Catalog } from './catalog';
import { deriveId } from './derived-id';
import { createFlag, createTombstone, createVersionFields, encodeMedia } from './file-fields';
import { decodeFile, type FileView } from './file-view';
import { ROOT_FOLDER_ID, type FileItem, type MediaMetadata, type Version } from './model';
import { sanitizeName } from './names';
import { FILE_KIND, INITIAL_STAMP, type Field } from './record';

export const MAX_VERSION_COUNT = 10;

export interface AddVersionRequest {
  fileId: string;
  folderId: string;
  name: string;
  mime: string;
  modifiedAt: number;
  media: MediaMetadata;
  version: Version;
  /** A version with the same content, whose position and dates the new one takes. */
  replacesVersionId?: string;
}

function hasMedia(media: MediaMetadata): boolean {
  return encodeMedia(media).some((value) => value !== null);
}

function createFileFields(request: AddVersionRequest, stamp: number): Field[] {
  const { version, mime, modifiedAt, media } = request;
  const fields: Field[] = [
    ['parent', INITIAL_STAMP, request.folderId],
    ['name', INITIAL_STAMP, request.name],
    ['created', INITIAL_STAMP, version.createdAt],
    ...createVersionFields(version, { stamp, mime, modifiedAt, fallbackName: null }),
  ];
  if (hasMedia(media)) fields.push(['media', INITIAL_STAMP, encodeMedia(media)]);
  return fields;
}

function findFreeLocation(catalog: Catalog, requestedFolderId: string, requestedName: string) {
  const folderId = catalog.isFolderWritable(requestedFolderId) ? requestedFolderId : ROOT_FOLDER_ID;
  return { folderId, name: catalog.getUniqueName(folderId, sanitizeName(requestedName), 'file') };
}

function createFile(catalog: Catalog, request: AddVersionRequest): void {
  const location = findFreeLocation(catalog, request.folderId, request.name);
  const stamp = catalog.records.clock.createStamp();
  catalog.writeFields(
    FILE_KIND,
    request.fileId,
    createFileFields({ ...request, ...location }, stamp),
  );
}

function appendVersion(catalog: Catalog, file: FileItem, request: AddVersionRequest): void {
  const { version, mime, modifiedAt, media } = request;
  if (catalog.isFileTrashed(file)) {
    const { folderId, name } = findFreeLocation(catalog, file.folderId, file.name);
    catalog.writeValues(FILE_KIND, file.id, { parent: folderId, name });
  }
  // `trashed` is always stamped, to override an earlier trashing that has not been merged yet.
  catalog.writeValues(FILE_KIND, file.id, {
    trashed: null,
    ...(hasMedia(media) && { media: encodeMedia(media) }),
  });
  const stamp = catalog.records.clock.createStamp();
  const attributes = { stamp, mime, modifiedAt, fallbackName: file.name };
  catalog.writeFields(FILE_KIND, file.id, createVersionFields(version, attributes));
  dropVersions(catalog, file.id, catalog.getVersions(file.id).slice(MAX_VERSION_COUNT));
}

function replaceVersion(catalog: Catalog, view: FileView, request: AddVersionRequest): void {
  const { fileId, version, replacesVersionId } = request;
  const replaced = view.versions.find((entry) => entry.version.id === replacesVersionId);
  if (!view.file || !replaced) {
    // The content was deleted during the upload, so the new replicas are garbage from the start.
    catalog.writeFields(FILE_KIND, fileId, [
      ...createVersionFields(version, { ...request, stamp: INITIAL_STAMP, fallbackName: null }),
      createTombstone(`version/${version.id}`),
    ]);
    return;
  }
  catalog.writeFields(FILE_KIND, fileId, [
    ...createVersionFields(
      { ...version, createdAt: replaced.version.createdAt },
      { ...replaced, fallbackName: view.file.name },
    ),
    createFlag(`dropped/${replaced.version.id}`),
  ]);
}

function dropVersions(catalog: Catalog, fileId: string, versions: Version[]): void {
  const flags = versions.map(({ id }) => createFlag(`dropped/${id}`));
  catalog.writeFields(FILE_KIND, fileId, flags);
}

/** Implements `Catalog.addVersion`. */
export function recordVersion(catalog: Catalog, request: AddVersionRequest): FileItem {
  const { fileId, version } = request;
  const view = catalog.records.readFile(fileId);
  const file = catalog.getFile(fileId);
  if (!view.reader.hasField(`version/${version.id}`)) {
    if (request.replacesVersionId) replaceVersion(catalog, view, request);
    else if (file) appendVersion(catalog, file, request);
    else if (!catalog.isPurged(fileId)) createFile(catalog, request);
    else {
      const newFileId = deriveId(catalog.ports.crypto, fileId, version.id);
      return recordVersion(catalog, { ...request, fileId: newFileId });
    }
  }
  // A version that was purged after it was first recorded stays purged, and is only described.
  const result =
    catalog.getFile(fileId) ?? decodeFile(fileId, createFileFields(request, INITIAL_STAMP)).file;
  if (!result) throw new Error(`Version ${version.id} of file ${fileId} could not be decoded.`);
  return result;
}

/** Makes an earlier version current. No bytes are sent, and the other versions are kept. */
export function restoreVersion(catalog: Catalog, fileId: string, versionId: string): void {
  if (!catalog.getVersion(fileId, versionId)) throw new EngineError('itemNotFound');
  const key = `version/${versionId}`;
  const value = catalog.records.readFile(fileId).reader.getValue<unknown>(key, null);
  catalog.writeValues(FILE_KIND, fileId, { [key]: value });
}

/** Removes the given old versions, or all of them. The current version is never removed. */
export function removeOldVersions(catalog: Catalog, fileId: string, versionIds?: string[]): void {
  const oldVersions = catalog.getVersions(fileId).slice(1);
  const selected = oldVersions.filter(({ id }) => versionIds?.includes(id) ?? true);
  dropVersions(catalog, fileId, selected);
}

/** Includes the dropped versions, which would count again if they alone were left. */
function listVersionIds({ versions, droppedVersions }: FileView): string[] {
  return versions.concat(droppedVersions).map(({ version }) => version.id);
}

/** False after concurrent edits whose void drop or shared version would make the move lose content. */
export function canMoveVersions(catalog: Catalog, source: FileItem, target: FileItem): boolean {
  const sourceView = catalog.records.readFile(source.id);
  const targetFields = catalog.records.readFile(target.id).reader;
  return (
    !sourceView.reader.hasField(`dropped/${source.currentVersionId}`) &&
    !targetFields.hasField(`dropped/${target.currentVersionId}`) &&
    listVersionIds(sourceView).every((id) => !targetFields.hasField(`version/${id}`))
  );
}

/** Moves every version of `source` to `target`, whose current version becomes the previous one. */
export function moveVersions(catalog: Catalog, source: FileItem, target: FileItem): void {
  const versionIds = listVersionIds(catalog.records.readFile(source.id));
  const owners = versionIds.map((id) => [`owner/${id}`, target.id]);
  catalog.batchChanges(() => {
    catalog.writeValues(FILE_KIND, source.id, { ...Object.fromEntries(owners), name: null });
    restoreVersion(catalog, target.id, target.currentVersionId);
    const { versions } = catalog.records.readFile(target.id);
    const moved = versions.find(({ version }) => version.id === source.currentVersionId);
    if (moved) {
      const stamp = catalog.records.clock.createStamp();
      const attributes = { ...moved, stamp, fallbackName: target.name };
      catalog.writeFields(FILE_KIND, target.id, createVersionFields(moved.version, attributes));
    }
    catalog.writeValues(FILE_KIND, target.id, {
      trashed: null,
      media: encodeMedia(source),
      ...(source.starred && { starred: true }),
    });
    dropVersions(catalog, target.id, catalog.getVersions(target.id).slice(MAX_VERSION_COUNT));
  });
}
