import { configure } from '@testing-library/react-native';

// Queries wait for a real server, which shares the CPU with the other test workers.
configure({ asyncUtilTimeout: 20_000 });

// Sync updates the stores whenever the server answers, which no `act` call can enclose. React then
// schedules those updates as it does on a phone, and tests wait for their result.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
