// Expo bundles imported style sheets on the web.
declare module '*.css';
