export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};
export const isErrorWithCode = (error: object): boolean => 'code' in error;
export const pick = jest.fn(() =>
  Promise.reject({code: errorCodes.OPERATION_CANCELED}),
);
