import type { z } from 'zod';
import type { Quota, RemoteListing, StorageProvider } from '../../../src/ports/storage';
import { uploadObject } from '../common/resumable-upload';
import { toDropboxPath, type DropboxApi } from './api';
import { hasErrorTag, readJson, readRange } from './errors';
import { deleteResultSchema, entryPageSchema, spaceUsageSchema, toRemoteObject } from './replies';
import { createUploadProtocol } from './upload-protocol';

/** A team member is limited by the team's free space and by the member's cap, unless that is 0. */
function toQuota({ used, allocation }: z.infer<typeof spaceUsageSchema>): Quota {
  if (!allocation.allocated) return { totalBytes: null, usedBytes: used };
  const totalBytes = allocation.user_within_team_space_allocated || allocation.allocated;
  const sharedFreeBytes = allocation.allocated - (allocation.used ?? used);
  return { totalBytes, usedBytes: Math.max(used, totalBytes - sharedFreeBytes) };
}

export function createDropboxStorage(api: DropboxApi): StorageProvider {
  return {
    putChunk: (request) => uploadObject(createUploadProtocol(api, request), request),

    async getChunk(remoteId, range, signal) {
      const argument = { path: remoteId };
      return readRange(
        await api.callContentRoute('files/download', argument, { range, signal }),
        range,
      );
    },

    stat: (remoteId, signal) => api.findObject(remoteId, signal),

    // An unfinished session cannot be cancelled. It expires after 7 days.
    async delete(target, signal) {
      const path = 'remoteId' in target ? target.remoteId : toDropboxPath(target.path);
      const response = await api.callRpcRoute('files/delete_v2', { path }, signal);
      if (!hasErrorTag(response, 'not_found')) readJson(response, deleteResultSchema);
    },

    async quota(signal) {
      const response = await api.callRpcRoute('users/get_space_usage', null, signal);
      return toQuota(readJson(response, spaceUsageSchema));
    },

    async list(directoryPath, signal) {
      const listing: RemoteListing = { objects: [], directoryNames: [] };
      const argument = { path: toDropboxPath(directoryPath), limit: 2000 };
      let response = await api.callRpcRoute('files/list_folder', argument, signal);
      if (hasErrorTag(response, 'not_found')) return listing;
      while (true) {
        const { entries, cursor, has_more } = readJson(response, entryPageSchema);
        for (const entry of entries) {
          if (entry['.tag'] === 'folder') listing.directoryNames.push(entry.name);
          if (entry['.tag'] === 'file') listing.objects.push(toRemoteObject(entry));
        }
        if (!has_more) return listing;
        response = await api.callRpcRoute('files/list_folder/continue', { cursor }, signal);
      }
    },
  };
}
