import { createRequire } from 'node:module';

import type { AxiosStatic } from 'axios';

/** Under jest-expo, neither `fetch` nor the React Native build of axios reaches the network. */
export const nodeAxios = createRequire(__filename)('axios/dist/node/axios.cjs') as AxiosStatic;
