export default {
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn((onPosition: (position: object) => void) =>
    onPosition({coords: {latitude: 51.5, longitude: -0.12}}),
  ),
};
