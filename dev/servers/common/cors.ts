import cors from 'cors';

/** Express middleware that lets pages on a loopback origin use any method and read any header. */
export const allowLoopbackOrigins = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
  methods: '*',
  exposedHeaders: '*',
  maxAge: 7200,
});
