import {
  LIBRARY_TOO_LARGE,
  MAX_LIBRARY_BYTES,
} from '@live-requests/domain/library/limits';
import type {ImportResult} from '@live-requests/domain/library/types';
import {useState} from 'react';
import type {ApiError} from '../../api/errors';
import {libraryApi, uploadLibrary} from '../../api/library';
import {showToast} from '../../components/feedback/showToast';
import {useSend, type SendState} from '../../hooks/useSend';
import {useAppDispatch} from '../../hooks/useStore';
import {pickFile} from '../../services/device/pickFile';
import type {PickedFile} from '../../services/device/types';
import {songCount} from './wording';

export interface Upload {
  fileName: string;
  /** From 0 to 1. */
  sent: number;
  cancel(): void;
}

export interface LibraryImport extends SendState {
  upload: Upload | null;
  /** The last file, if it held no songs and so replaced nothing. */
  emptyResult: ImportResult | null;
  choose(): void;
  retry(): void;
}

const TOO_LARGE: ApiError = {reason: 'too_large', message: LIBRARY_TOO_LARGE};

export const useLibraryImport = (venueId: string): LibraryImport => {
  const dispatch = useAppDispatch();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [upload, setUpload] = useState<Upload | null>(null);
  const [emptyResult, setEmptyResult] = useState<ImportResult | null>(null);

  const importFile = async (picked: PickedFile): Promise<void> => {
    setFile(picked);
    setEmptyResult(null);
    if ((picked.size ?? 0) > MAX_LIBRARY_BYTES) {
      return Promise.reject(TOO_LARGE);
    }
    const request = new AbortController();
    const cancel = () => request.abort();
    setUpload({fileName: picked.name, sent: 0, cancel});
    try {
      const result = await uploadLibrary(
        venueId,
        picked,
        request.signal,
        sent => setUpload(current => current && {...current, sent}),
      );
      const {library, imported} = result;
      await dispatch(
        libraryApi.util.upsertQueryData('library', venueId, {library}),
      );
      if (imported === 0) {
        setEmptyResult(result);
      } else {
        showToast({tone: 'success', title: `Imported ${songCount(imported)}`});
      }
    } catch (failure) {
      // The server may have finished although its answer never came.
      dispatch(libraryApi.util.invalidateTags(['Library']));
      if (!request.signal.aborted) {
        throw failure;
      }
    } finally {
      setUpload(null);
    }
  };

  const {send, ...state} = useSend(importFile);
  const sendIfPicked = (picked: PickedFile | null) => picked && send(picked);
  return {
    ...state,
    upload,
    emptyResult,
    choose: () =>
      pickFile().then(sendIfPicked, () =>
        showToast({tone: 'danger', title: "That file couldn't be opened"}),
      ),
    retry: () => sendIfPicked(file),
  };
};
