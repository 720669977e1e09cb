import cors from 'cors';

export const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Express middleware that lets pages on a loopback origin use any method and read any header. */
export const allowLoopbackOrigins = cors({
  origin: LOOPBACK_ORIGIN,
  methods: '*',
  exposedHeaders: '*',
  maxAge: 7200,
});
