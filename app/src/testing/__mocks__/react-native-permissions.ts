// The package's own stand-in, which grants everything.
module.exports = jest.requireActual('react-native-permissions/mock');
