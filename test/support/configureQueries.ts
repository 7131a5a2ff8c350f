import { configure } from '@testing-library/react-native';

// Queries wait for a real server, which shares the CPU with the other test workers.
configure({ asyncUtilTimeout: 20_000 });
