import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type {PickedFile} from './types';

/**
 * Resolves to null when the user backs out. Any file can be chosen, because
 * phones know no type for most DJ exports and would grey them out.
 */
export const pickFile = async (): Promise<PickedFile | null> => {
  try {
    const [{uri, name, size}] = await pick();
    return {
      name: name ?? 'file',
      size,
      upload: {
        // React Native reads a `{uri}` body natively, so the bytes never enter
        // JavaScript; axios must not turn that object into JSON.
        data: {uri},
        transformRequest: [],
        headers: {'Content-Type': 'application/octet-stream'},
      },
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};
