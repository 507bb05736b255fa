export default {setImmersive: jest.fn(async () => {})};
