import type {ImportResult, Library} from '@live-requests/domain/library/types';
import type {PickedFile} from '../services/device/types';
import {api} from './base';
import {call} from './http';

const libraryUrl = (venueId: string): string => `/venues/${venueId}/library`;

export const libraryApi = api
  .enhanceEndpoints({addTagTypes: ['Library']})
  .injectEndpoints({
    endpoints: build => ({
      library: build.query<{library: Library | null}, string>({
        query: libraryUrl,
        providesTags: ['Library'],
      }),
      removeLibrary: build.mutation<null, string>({
        query: venueId => ({method: 'DELETE', url: libraryUrl(venueId)}),
        invalidatesTags: ['Library'],
      }),
    }),
  });

export const {useLibraryQuery, useRemoveLibraryMutation} = libraryApi;

/** Not a mutation, since a file and its progress have no place in the store. */
export const uploadLibrary = (
  venueId: string,
  file: PickedFile,
  signal: AbortSignal,
  onProgress: (sent: number) => void,
): Promise<ImportResult> =>
  call({
    method: 'PUT',
    url: libraryUrl(venueId),
    params: {name: file.name},
    // A large file on venue Wi-Fi takes minutes; the screen offers Cancel instead.
    timeout: 0,
    signal,
    onUploadProgress: ({progress = 0}) => onProgress(progress),
    ...file.upload,
  });
