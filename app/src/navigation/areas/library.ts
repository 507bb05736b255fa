import type {Area} from '../types';

export type LibraryParams = {Library: {venueId: string}};

export const libraryArea: Area<LibraryParams> = {
  screens: {},
};
