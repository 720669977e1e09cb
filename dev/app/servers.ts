import { createControlClient } from '../control/client';

/** `npm run dev` sets the variable. In tests, one server has both the app and the control API. */
export const servers = createControlClient(
  process.env.EXPO_PUBLIC_CONTROL_ORIGIN ?? location.origin,
);
