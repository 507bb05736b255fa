export const AndroidImportance = {DEFAULT: 3, HIGH: 4};

export default {
  createChannel: jest.fn(async ({id}: {id: string}) => id),
  displayNotification: jest.fn(async () => 'id'),
  onBackgroundEvent: jest.fn(),
};
